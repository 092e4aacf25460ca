import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { shortHash } from '../hashing.js';
import { catalogueJson } from './lessons.js';

const CACHED_BYTES = 48 * 2 ** 20;

const ENCODERS = {
  br: (json) => promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: promisify(gzip),
  identity: Buffer.from,
};

/** Gives `send(request, reply, found)` for some `publishedTracks`. Each version is built and compressed once. */
export function catalogueSender(database) {
  const bodies = new LRUCache({
    maxSize: CACHED_BYTES,
    sizeCalculation: (body) => body.length + 1024,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale, { context: { tracks, encoding } }) =>
      ENCODERS[encoding](await database.read((trx) => catalogueJson(trx, tracks))),
  });

  return async ({ headers }, reply, found) => {
    const tag = `"${shortHash(JSON.stringify(found))}"`;
    const cacheHeaders = { etag: `W/${tag}`, 'cache-control': 'private, no-cache', vary: 'accept-encoding' };
    if (headers['if-none-match']?.includes(tag)) return reply.headers(cacheHeaders).code(304).send();

    const encoding = negotiate(headers['accept-encoding'] ?? '', Object.keys(ENCODERS)) ?? 'identity';
    const tracks = found.map(({ track }) => track);
    const body = await bodies.fetch(tag + encoding, { context: { tracks, encoding } });
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply.headers(cacheHeaders).type('application/json; charset=utf-8').send(body);
  };
}
