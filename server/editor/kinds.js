import { z } from 'zod';

import { DEFAULT_XP_REWARD, QUESTION_DEFAULTS } from '../../rules/content.js';
import { questionOfRow, rowOfQuestion } from '../catalogue/rows.js';

// These schemas hold types alone. What is required, and what is allowed, is for `rules/content.js` to say.
const text = z.string().trim();
const optionalText = text.nullable().transform((value) => value || null);
const emptyIfNull = (schema) => schema.nullable().transform((value) => value ?? '');
const texts = z.array(text).max(1000);

export const ID = z.guid().toLowerCase();

/** The four kinds of content. Each one's name is also its table's and its route's. */
export const KINDS = {
  tracks: {
    child: 'subjects',
    fields: { kind: text, title: text, languageCode: optionalText },
    defaults: { languageCode: null },
  },
  subjects: { parent: 'tracks', parentKey: 'trackId', child: 'lessons', fields: { title: text }, defaults: {} },
  lessons: {
    parent: 'subjects',
    parentKey: 'subjectId',
    child: 'questions',
    fields: { title: text, difficulty: text, xpReward: z.number(), notes: emptyIfNull(z.string()) },
    defaults: { xpReward: DEFAULT_XP_REWARD, notes: '' },
  },
  questions: {
    parent: 'lessons',
    parentKey: 'lessonId',
    fields: {
      type: text,
      prompt: text,
      options: texts,
      correct: z.union([z.number(), z.boolean(), texts, z.null()]),
      explanation: emptyIfNull(text),
      lookupWord: optionalText,
      keepOrder: z.boolean(),
      exact: z.boolean(),
      hear: z.boolean(),
      listen: optionalText,
      tiles: texts.nullable().transform((tiles) => (tiles?.length ? tiles : null)),
    },
    defaults: QUESTION_DEFAULTS,
  },
};

export const fieldsSchema = (kind) => z.object(KINDS[kind].fields).partial();

/** The fields that an editor writes, out of a whole item. */
export const fieldsOf = (kind, item) =>
  Object.fromEntries(Object.keys(KINDS[kind].fields).map((name) => [name, item[name]]));

export const hasSameFields = (kind, a, b) => JSON.stringify(fieldsOf(kind, a)) === JSON.stringify(fieldsOf(kind, b));

export function columnsOf(kind) {
  const { parentKey, fields } = KINDS[kind];
  const columns = ['id', parentKey, ...Object.keys(fields), 'order', 'status', 'version', 'wasPublished'];
  return [...columns, kind === 'lessons' && 'revision'].filter(Boolean);
}

export const itemOfRow = (kind, row) => ({
  ...(kind === 'questions' ? questionOfRow(row) : row),
  wasPublished: Boolean(row.wasPublished),
});

export const rowOfItem = (kind, item) => (kind === 'questions' ? rowOfQuestion(item) : item);
