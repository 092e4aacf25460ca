import { toKana, toKatakana } from 'wanakana';

// `kana` is `hiragana` or `katakana`, from `kanaFor`.

const convert = (romaji, kana, options) =>
  kana === 'katakana' ? toKatakana(romaji.toLowerCase(), options) : toKana(romaji, options);

/**
 * Turns the romaji in `text` into kana as far as it is certain. `n` and `nn` wait for the next letter, so that both
 * "konnichiha" and the "konnnichiha" of a Japanese keyboard give こんにちは.
 */
export function kanaWhileTyping(text, kana) {
  return text.replace(/[a-z'-]+/gi, (romaji, offset) => {
    const waiting = offset + romaji.length === text.length ? romaji.match(/n*y?$/i)[0] : '';
    const certain = romaji.slice(0, romaji.length - waiting.length).replace(/nn(?![aiueoy])/gi, "n'");
    return convert(certain, kana, { IMEMode: true }) + waiting;
  });
}

/** The answer to check: a last `n` becomes ん, and the spaces that romaji is written with go. */
export const finishedKana = (text, kana) =>
  text.replace(/[a-z'-]+/gi, (romaji) => convert(romaji.replace(/nn(?![aiueoy])/gi, "n'"), kana)).replace(/\s+/g, '');
