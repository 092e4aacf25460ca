import { z } from 'zod';

/** An id that a client made or names. No database stores NUL or half a surrogate pair. */
export const ID = z
  .string()
  .min(1)
  .max(100)
  .refine((text) => text.isWellFormed() && !text.includes('\0'), 'Holds a character that cannot be stored');

/** The id of a track, lesson or question. Some platforms write every UUID in capitals. */
export const CONTENT_ID = ID.toLowerCase();

export const INSTANT = z.iso.datetime({ offset: true });

export const DONE = z.object({ ok: z.literal(true) });

/** A list of at most `max` entries. Zod checks every entry before the length, so a longer list is cut short first. */
export const listOf = (entry, max) =>
  z.preprocess(
    (list) => (list?.length > max && Array.isArray(list) ? list.slice(0, max + 1) : list),
    z.array(entry).max(max),
  );
