import { QUESTION_DEFAULTS, questionProblems } from '../../rules/content.js';
import { strictForm } from '../../rules/typed.js';
import { columnIndex } from './columns.js';
import { questionIdentity } from './identity.js';
import { keysOf } from './keys.js';
import { fieldProblem, importProblem } from './problems.js';
import { dropNumbering, refersToOptions } from './wording.js';

const ERROR_VALUE = /^#(?:ERROR!|REF!|VALUE!|DIV\/0!|NAME\?|NULL!|NUM!|N\/A|SPILL!|CALC!)$/;
const QUOTED_LENGTH = 80;
// Longer than any field may be, so such a cell is not worth reading.
const MAX_CELL_LENGTH = 10_000;

const clean = (cell = '') => cell.replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** Tells whether a row of delimited text has a separator too many, which shifts its cells under the wrong headings. */
export function raggedTest(header, rows) {
  const { length } = header.cells;
  // Some programs end every row but the header with a separator.
  const isPadded = rows.filter(({ cells }) => cells.length > length).length * 2 > rows.length;
  return (cells) => cells.length > length && (!isPadded || cells.slice(length).some((cell) => cell.trim()));
}

function cellProblem(texts) {
  const value = texts.find((text) => ERROR_VALUE.test(text));
  if (value) return importProblem('error_cell', { value });
  return texts.some((text) => text.includes('\ufffd')) ? importProblem('bad_encoding') : null;
}

/** Picks each row's cells, as `{ row, prompt, options, answer, explanation, keys }` or `{ row, problem }`. */
export function pickCells(rows, header, columns, isRagged) {
  const names = [columns.prompt, columns.answer, columns.explanation, ...columns.options];
  const indexes = names.map((name) => (name ? columnIndex(name) : -1));
  const textsOf = (cells) => indexes.map((index) => clean(cells[index]));
  const headings = textsOf(header.cells);
  return rows.flatMap(({ row, cells, isBroken }) => {
    if (isBroken) return { row, problem: importProblem('broken_quotes') };
    if (indexes.some((index) => cells[index]?.length > MAX_CELL_LENGTH))
      return { row, problem: importProblem('long_cell') };
    const texts = textsOf(cells);
    // A template's numbered empty rows, and the header again where two files were joined.
    if (!texts.some(Boolean) || texts.every((text, index) => text === headings[index])) return [];
    const problem = isRagged(cells) ? importProblem('ragged_row') : cellProblem(texts);
    if (problem) return { row, problem };
    const [prompt, answer, explanation, ...options] = texts;
    while (options.at(-1) === '') options.pop();
    if (!answer) return { row, problem: importProblem('no_key') };
    return { row, prompt, options, answer: answer.slice(0, QUOTED_LENGTH), explanation, keys: keysOf(answer, options) };
  });
}

function markRepeats(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const identity = questionIdentity(entry.question);
    if (groups.has(identity)) groups.get(identity).push(entry);
    else groups.set(identity, [entry]);
  }
  const keyText = ({ question }) => strictForm(question.options[question.correct]);
  for (const [first, ...repeats] of groups.values()) {
    const rival = repeats.find((entry) => keyText(entry) !== keyText(first));
    if (rival) first.problem = importProblem('conflicting_rows', { other: rival.row });
    for (const entry of repeats) {
      const code = keyText(entry) === keyText(first) ? 'repeated_row' : 'conflicting_rows';
      entry.problem = importProblem(code, { other: first.row });
    }
  }
}

/** Makes each picked row a `{ row, question }` or a `{ row, problem }`, reading its answer one way. */
export function toQuestions(picked, reading) {
  const entries = picked.map(({ row, problem, prompt, options, answer, explanation, keys }) => {
    if (problem) return { row, problem };
    const correct = keys[reading];
    if (correct < 0) return { row, problem: importProblem('unknown_key', { answer, reading }) };
    return { row, question: { type: 'single', prompt, ...QUESTION_DEFAULTS, options, correct, explanation } };
  });
  const good = () => entries.filter(({ problem }) => !problem);
  dropNumbering(good().map(({ question }) => question));
  for (const entry of good()) {
    const [problem] = questionProblems(entry.question);
    if (problem) entry.problem = fieldProblem(problem);
    else entry.question.keepOrder = refersToOptions(entry.question);
  }
  markRepeats(good());
  return entries;
}
