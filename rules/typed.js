export const MAX_TYPED_LENGTH = 200;

const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const CLOSING = '.।。!?؟ ';
const FULL_WIDTH_SHIFT = 0xfee0;
const BANGLA_ZERO = 0x9e6;

/** Text with only a keyboard's accidents removed. Never NFKC, which makes 10² equal 102. */
export const strictForm = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(/[‘’‚ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .normalize('NFC')
    .trim();

export const withLatinDigits = (text) => text.replace(/[০-৯]/g, (digit) => digit.charCodeAt(0) - BANGLA_ZERO);

function withoutClosingMarks(text) {
  let end = text.length;
  while (end > 0 && CLOSING.includes(text[end - 1])) end--;
  const body = text.slice(0, end);
  const factorial = /[\p{N})\]]$|^[a-z]$/u.test(body) && text.slice(end).match(/^!+/);
  return factorial ? body + factorial[0] : body;
}

/** Text with all that does not count in an ordinary typed answer removed. */
export function looseForm(text) {
  const modern = text.replace(/\u09a4\u09cd\u200d/g, 'ৎ').replace(/\u0985\u09be/g, 'আ');
  const folded = withLatinDigits(strictForm(modern))
    .replace(/[０-９Ａ-Ｚａ-ｚ．！？，]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT))
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g, '-');
  const bare = folded
    .replace(/[¿¡、]/g, '')
    .replace(/([\p{L}\p{M}])[,،]/gu, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
  // An answer that is nothing but punctuation is compared as it stands.
  return withoutClosingMarks(bare) || folded;
}

export const comparableForm = (text, exact) => (exact ? strictForm(text) : looseForm(text));

export function isAccepted({ correct, exact }, given) {
  if (correct.includes(given)) return true;
  const typed = comparableForm(given, exact);
  return correct.some((answer) => comparableForm(answer, exact) === typed);
}
