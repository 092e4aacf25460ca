import { letterIndex } from './columns.js';
import { splitLabel } from './keys.js';

const SERIAL_NUMBER = /^(?:Q\.? ?)?[\d০-৯]{1,5}(?:[.)]\s+|।\s*)(?=\S)/i;
const NUMBERED_LINE = /\n *[2২][.)।]/;

const LETTER = '\\(?(?:[a-f]|[ক-চ])\\)?';
const JOIN = '(?: ?[,&+/] ?(?:and |or )?| (?:and|or|nor|ও|এবং|বা|অথবা|আর) )';
const BANGLA_LETTER = '(?<![\\p{L}\\p{M}])[ক-চ](?![\\p{L}\\p{M}])';

const patternOf = (sources) => new RegExp(sources.join('|').normalize('NFC'), 'iu');

const BY_NAME = [
  '\\b(?:options?|choices?|answers?(?: is)?:?) \\(?(?:[b-f1-6]|a(?! [a-z]{3})|a(?= (?:is|and|was)\\b))\\b',
  '\\b(?:first|second|third|fourth|fifth|last) (?:option|choice|answer)',
  `(?:অপশন|বিকল্প|উত্তর)[:ঃ]? ?[('‘"]?(?:${BANGLA_LETTER}|[a-f1-6]\\b)`,
  `${BANGLA_LETTER}[)'’"]? (?:নং|নম্বর|অপশন|বিকল্প|সঠিক|ভুল)`,
  `${BANGLA_LETTER}\\)?${JOIN}\\(?${BANGLA_LETTER}`,
  '(?:প্রথম|দ্বিতীয়|তৃতীয়|চতুর্থ|শেষ) (?:অপশন|বিকল্প)',
  '\\b(?:all|none|both|neither|any|either) of (?:the )?above\\b',
];

const IN_OPTION = patternOf([
  ...BY_NAME,
  '\\b(?:all|none|both|neither|any|either) (?:of )?(?:the )?(?:above|these|them|those|below)\\b',
  '^(?:all|none|both|neither)(?: are (?:correct|true|right))?\\.?$',
  `^(?:both |either |neither |only |উভয় )?${LETTER}(?:${JOIN}${LETTER})+(?: both| only| are correct| উভয়ই?)?\\.?$`,
  '^both \\(?[1-6]\\)? (?:and|&) \\(?[1-6]\\b',
  '[উও]পরের (?:সব|কোন|সকল|উভয়)|^(?:সবগুলো|সবগুলি|সবক’?টি|সবকয়টি|সবই|উভয়ই)|কোনো? ?টি?া?ই (?:নয়|না|নহে|সঠিক)',
]);
const IN_EXPLANATION = patternOf([...BY_NAME, '(?<![\\p{L}\\d])\\((?:[a-f]|[ক-চ])\\)']);
const CAPITAL_AS_OPTION = /\b[A-F] (?:is|are) (?:the )?(?:correct|right|wrong|incorrect)\b/;

/** Whether shuffling would spoil a question, because an option or the explanation points at other options. */
export const refersToOptions = ({ options, explanation }) =>
  options.some((option) => IN_OPTION.test(option)) ||
  IN_EXPLANATION.test(explanation) ||
  CAPITAL_AS_OPTION.test(explanation);

const hasSerialNumber = ({ prompt }) =>
  SERIAL_NUMBER.test(prompt) && !(/^[1১]\D/.test(prompt) && NUMBERED_LINE.test(prompt));

const hasLetteredOptions = ({ options }) =>
  options.every((option, index) => {
    const { label, rest } = splitLabel(option);
    return rest && letterIndex(label) === index;
  });

/**
 * Takes "12. " off prompts and "(a) " off options, as they mean nothing once shuffled. Only where half the file has
 * them: one "3. Oktober" or "A. Lincoln" is content.
 */
export function dropNumbering(questions) {
  const mostly = (test) => {
    const found = questions.filter(test);
    return found.length * 2 >= questions.length ? found : [];
  };
  for (const question of mostly(hasSerialNumber)) question.prompt = question.prompt.replace(SERIAL_NUMBER, '');
  for (const question of mostly(hasLetteredOptions)) {
    question.options = question.options.map((option) => splitLabel(option).rest);
  }
}
