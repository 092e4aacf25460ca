// Markup for the language being learnt: `[[text]]`, `[[text::romanisation]]` and `漢字《かんじ》`. See docs/courses.md.

// A span stops at the next opening brackets and a kanji run is bounded, so that unclosed markup is not searched twice.
const SPAN = /\[\[((?:(?!\[\[).)+?)\]\]/g;
const FURIGANA = /([\u3400-\u9fff々ヶ]{1,40})《([^《》\n]+)》/g;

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

function markedSpan([, inner]) {
  const [, text = inner, romanisation] = inner.match(/^(.+?)::(.+)$/) ?? [];
  return { text, isMarked: true, romanisation };
}

/** `[{ text, isMarked?, romanisation? }]`. A span's text still holds its furigana. */
export const spansOf = (text) => cut(text, SPAN, markedSpan);

/** `[{ text, reading? }]` */
export const rubyPartsOf = (text) => cut(text, FURIGANA, ([, kanji, reading]) => ({ text: kanji, reading }));

/** The text as it is written, with no markup, furigana or romanisation. */
export const plainText = (text) => text.replace(SPAN, (...match) => markedSpan(match).text).replace(FURIGANA, '$1');
