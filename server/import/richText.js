import { withLatinDigits } from '../../rules/typed.js';

const scriptOf = (sign, plain, shifted) => ({ sign, forms: new Map([...plain].map((char, i) => [char, shifted[i]])) });

const SCRIPTS = {
  superscript: scriptOf(
    '^',
    '0123456789+-−–=()abcdefghijklmnoprstuvwxyz°',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ°',
  ),
  subscript: scriptOf('_', '0123456789+-−–=()aehijklmnoprstuvx', '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ'),
};

/** Raised or lowered text in Unicode, or as ^(…) and _(…) where Unicode has no such letters. */
function shift(text, align) {
  if (!Object.hasOwn(SCRIPTS, align)) return text;
  const { sign, forms } = SCRIPTS[align];
  const body = text.trim();
  const chars = [...withLatinDigits(body)].map((char) => (char === ' ' ? char : forms.get(char)));
  return text.replace(body, () => (chars.includes(undefined) ? `${sign}(${body})` : chars.join('')));
}

const unescape = (text) => text.replace(/_x([\da-f]{4})_/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** The text of what `richTextReader` read. A run with no font of its own takes the cell's. */
export const textOf = (runs, cellAlign) =>
  typeof runs === 'string' ? runs : runs.map(({ text, align }) => shift(text, align ?? cellAlign)).join('');

/** XML handlers for the inside of a string item. `take()` gives its text, or its runs if it is formatted in parts. */
export function richTextReader() {
  let runs = [];
  let align;
  let isText = false;
  let isPhonetic = false;
  return {
    open(name, attributes) {
      if (name === 'r') align = undefined;
      else if (name === 'rPr') align = 'baseline';
      else if (name === 'vertAlign') align = attributes().val;
      else if (name === 'rPh') isPhonetic = true;
      else if (name === 't' && !isPhonetic) {
        isText = true;
        runs.push({ text: '', align });
      }
    },
    text(value) {
      if (isText) runs.at(-1).text += value;
    },
    close(name) {
      if (name === 'rPh') isPhonetic = false;
      if (name !== 't' || !isText) return;
      isText = false;
      runs.at(-1).text = unescape(runs.at(-1).text);
    },
    take() {
      const taken = runs.length > 1 ? runs : (runs[0]?.text ?? '');
      runs = [];
      align = undefined;
      return taken;
    },
  };
}
