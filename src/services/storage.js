import { failure } from './client.js';

export const CONTENT_PREFIX = 'content:';

/**
 * JSON values over a `device` with AsyncStorage's `getAllKeys`, `multiGet`, `multiSet` and `multiRemove`.
 * One that can list just the keys with a prefix has `keysFrom(prefix)` in place of `getAllKeys`.
 * `onFull` hears that cached content was given up to make room.
 */
export function createStorage(device, { onFull }) {
  const keys =
    device.keysFrom ?? (async (prefix) => (await device.getAllKeys()).filter((key) => key.startsWith(prefix)));
  const write = (pairs) => device.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)]));

  async function getMany(wanted) {
    const pairs = wanted.length ? await device.multiGet(wanted) : [];
    return pairs.map(([, text]) => (text ? JSON.parse(text) : null));
  }

  async function remove(unwanted) {
    if (unwanted.length) await device.multiRemove(unwanted);
  }

  /** Saves `[key, value]` pairs that can be downloaded again, and takes no room from anything else. */
  async function cache(pairs) {
    try {
      // AsyncStorage refuses an empty list, which would pass for a full disk.
      if (pairs.length) await write(pairs);
    } catch (cause) {
      throw failure('storage_full', { cause });
    }
  }

  /** Saves what cannot be downloaded again. On a full disk, cached lessons go first, and then all other content. */
  async function keep(key, value) {
    for (const spare of [`${CONTENT_PREFIX}lesson`, CONTENT_PREFIX]) {
      try {
        return await write([[key, value]]);
      } catch {
        await remove(await keys(spare));
        onFull();
      }
    }
    await cache([[key, value]]);
  }

  return {
    keys,
    getMany,
    get: async (key) => (await getMany([key]))[0],
    cache,
    keep,
    remove,
    clear: async (prefix) => remove(await keys(prefix)),
  };
}
