import { cut, rubyPartsOf, spansOf } from './markup.js';

// Turns content text into lines and runs, each with the direction and language of its script.

const RANGES = {
  rtl: '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc',
  bangla: '\\u0980-\\u09ff',
  cjk: '\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef',
  other: '\\u0370-\\u058f\\u0900-\\u0963\\u0966-\\u097f\\u0a00-\\u1cff\\u3130-\\u318f\\uac00-\\ud7af',
};
const SCRIPTS = Object.entries(RANGES).map(([name, range]) => [name, new RegExp(`[${range}]`)]);

// A stretch of one script takes in the blanks beside it, and the spaces, digits and stops between its words.
const stretch = (range) => `(?:_{3} ?)?[${range}](?:[\\s\\d_.:;!?\\u0964\\u200c\\u200d]{0,20}[${range}])*(?: ?_{3,})?`;
const STRETCH = new RegExp(Object.values(RANGES).map(stretch).join('|'), 'g');
const RTL_LETTERS = new RegExp(`[${RANGES.rtl}]`, 'g');
const LTR_LETTERS = new RegExp(
  ['a-zà-ž', RANGES.bangla, RANGES.cjk, RANGES.other].map((r) => `[${r}]`).join('|'),
  'gi',
);
const TERM = '\\({0,10}[-−]?[\\da-z][\\da-z.,²³%]{0,30}\\)*';
const SUM = new RegExp(`${TERM}(?: *[-+−*/×÷=^<>] *${TERM})+`, 'gi');

export const primaryLanguage = (code) => code?.toLowerCase().split(/[-_]/)[0] ?? null;

/** `rtl`, `bangla`, `cjk`, `other`, or `latin` when the text has none of those. */
export const scriptOf = (text) => SCRIPTS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'latin';

/** The direction of most of the letters in `text`, or null when it has none. */
export function directionOf(text) {
  const rtl = text.match(RTL_LETTERS)?.length ?? 0;
  const ltr = text.match(LTR_LETTERS)?.length ?? 0;
  if (!rtl && !ltr) return null;
  return rtl >= ltr ? 'rtl' : 'ltr';
}

function guessedLanguage(script, text) {
  if (script === 'bangla') return 'bn';
  if (script === 'rtl') return /[\u0590-\u05ff]/.test(text) ? 'he' : 'ar';
  return /[\u3040-\u30ff]/.test(text) ? 'ja' : null;
}

function isOfLanguage(script, languageCode) {
  const language = primaryLanguage(languageCode);
  if (!language || script === 'latin') return false;
  // Bangla is also a language of instruction, so it is the one script that does not mark the language being learnt.
  return script !== 'bangla' || ['bn', 'as'].includes(language);
}

function runOf({ text, isMarked, romanisation }, languageCode) {
  const script = scriptOf(text);
  const isTarget = isMarked || isOfLanguage(script, languageCode);
  const written = languageCode ? rubyPartsOf(text) : [{ text }];
  return {
    script,
    isTarget,
    romanisation,
    direction: script === 'rtl' ? 'rtl' : 'ltr',
    language: isTarget ? languageCode : guessedLanguage(script, text),
    parts: script === 'rtl' ? cut(text, SUM, ([sum]) => ({ text: sum, isSum: true })) : written,
  };
}

/**
 * One line as `{ direction, runs }`. A run is `{ script, direction, language, isTarget, romanisation, parts }`, where
 * `isTarget` marks the language being learnt and a part is `{ text, reading?, isSum? }`. Markup needs a `languageCode`.
 */
export function lineOf(text, languageCode, lineDirection) {
  const spans = languageCode ? spansOf(text) : [{ text }];
  const textOf = (some) => some.map((span) => span.text).join(' ');
  const frame = textOf(spans.filter((span) => !span.isMarked));
  const direction = lineDirection ?? directionOf(frame) ?? directionOf(textOf(spans)) ?? 'ltr';
  const pieces = spans.flatMap((span) =>
    span.isMarked || direction === 'rtl' ? [span] : cut(span.text, STRETCH, ([found]) => ({ text: found })),
  );
  return { direction, runs: pieces.map((piece) => runOf(piece, languageCode)) };
}

/** A run as a voice should get it. A lone word with furigana is read from them, since kanji have many readings. */
export function spokenForm({ parts }) {
  const text = parts.length === 1 ? (parts[0].reading ?? parts[0].text) : parts.map((part) => part.text).join('');
  return text.replace(/_{2,}/g, '…');
}

/** All of `text` that is in the language being learnt, ready to be spoken; empty when there is none. */
export const speechOf = (text, languageCode) =>
  text
    .split('\n')
    .flatMap((line) => lineOf(line, languageCode).runs.filter((run) => run.isTarget))
    .map(spokenForm)
    .join('\n');
