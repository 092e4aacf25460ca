// Markup for the language being learnt: `[[text]]`, `[[text::romanisation]]` and `漢字《かんじ》`. See docs/courses.md.

const SPAN = /\[\[(.+?)(?:::(.+?))?\]\]/g;
const FURIGANA = /([\u3400-\u9fff々ヶ]+)《([^《》\n]+)》/g;

/** Cuts `text` at each match of `pattern`, into `{ text }` and whatever `toPart` makes of a match. */
export function cut(text, pattern, toPart) {
  const parts = [];
  let end = 0;
  for (const match of text.matchAll(pattern)) {
    if (match.index > end) parts.push({ text: text.slice(end, match.index) });
    parts.push(toPart(match));
    end = match.index + match[0].length;
  }
  if (end < text.length) parts.push({ text: text.slice(end) });
  return parts;
}

/** `[{ text, isMarked?, romanisation? }]`. A span's text still holds its furigana. */
export const spansOf = (text) =>
  cut(text, SPAN, ([, inner, romanisation]) => ({ text: inner, isMarked: true, romanisation }));

/** `[{ text, reading? }]` */
export const rubyPartsOf = (text) => cut(text, FURIGANA, ([, kanji, reading]) => ({ text: kanji, reading }));

/** The text as it is written, with no markup, furigana or romanisation. */
export const plainText = (text) => text.replace(SPAN, '$1').replace(FURIGANA, '$1');
