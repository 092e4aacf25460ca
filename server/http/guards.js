import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';

import { MINUTE } from '../../rules/time.js';
import { tooManyRequests } from '../errors.js';

const SELF = "'self'";
const DICTIONARY = 'https://api.dictionaryapi.dev';

// No upgrade-insecure-requests, so that the app also works over plain http on a school's own network.
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: ["'none'"],
  objectSrc: ["'none'"],
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:'],
  connectSrc: [SELF, DICTIONARY],
  mediaSrc: [SELF, DICTIONARY, 'https://ssl.gstatic.com'],
};

/** Security headers, cross-origin access, and the rate limiter that routes opt into. */
export async function addGuards(app) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  const { corsOrigins } = app.settings;
  if (corsOrigins) {
    await app.register(cors, { origin: corsOrigins, methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  }
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    errorResponseBuilder: (request, { ttl }) => tooManyRequests(ttl),
  });
}
