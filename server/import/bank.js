import { pickCells, raggedTest, toQuestions } from './bankRows.js';
import { columnName, findHeader, missingRoles, nearestHeader, settleColumns } from './columns.js';
import { settleReading } from './keys.js';
import { MAX_COLUMNS, MAX_TITLE_ROWS, refuseOverRowLimit } from './limits.js';
import { FileRefusal, importProblem } from './problems.js';

const HEADING_LENGTH = 60;
const NO_HEADER = { row: 0, cells: [] };

const excerptOf = (text) => text.trim().slice(0, HEADING_LENGTH).toWellFormed();

function chooseSheet(sheets, name) {
  if (name === undefined) return sheets.find(({ rows }) => findHeader(rows)) ?? sheets[0];
  const sheet = sheets.find((each) => each.name === name);
  if (!sheet) throw new FileRefusal('no_such_sheet', { sheet: name });
  return sheet;
}

function chooseHeader(rows, headerRow) {
  if (headerRow === undefined) return nearestHeader(rows);
  const header = headerRow === 0 ? NO_HEADER : rows.find(({ row }) => row === headerRow);
  if (!header) throw new FileRefusal('no_such_row', { row: headerRow });
  return header;
}

/** Each column with its first text, for the editor to choose from. */
function headingsOf(header, rows) {
  const sample = [header, ...rows.slice(0, 20)];
  const width = Math.min(MAX_COLUMNS, Math.max(...sample.map(({ cells }) => cells.length)));
  return Array.from({ length: width }, (_, index) => ({
    column: columnName(index),
    text: excerptOf(sample.find(({ cells }) => cells[index]?.trim())?.cells[index] ?? ''),
  })).filter(({ text }) => text);
}

const sheetsLeftOut = (sheets, used) =>
  sheets.flatMap((sheet) => {
    const header = sheet !== used && findHeader(sheet.rows);
    return header ? importProblem('sheet_left_out', { row: header.row, sheet: sheet.name }) : [];
  });

/**
 * Reads a bank of single-choice questions, with the editor's `choices` (see choices.js).
 * Returns `{ entries: [{ row, question }], problems, layout }`. When the file cannot be read without a further choice
 * there are no entries, and `layout.needs` is 'columns' or 'keys'.
 */
export function readBank({ sheets, isDelimited }, choices = {}) {
  const sheet = chooseSheet(sheets, choices.sheet);
  const header = chooseHeader(sheet.rows, choices.headerRow);
  const rows = sheet.rows.filter(({ row }) => row > header.row);
  refuseOverRowLimit(rows.length);

  const { columns, problem } = settleColumns(header.cells, {
    prompt: choices.questionColumn,
    options: choices.optionColumns?.split(','),
    answer: choices.answerColumn,
    explanation: choices.explanationColumn,
  });
  const layout = {
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    headerRow: header.row,
    firstRows: sheet.rows
      .slice(0, MAX_TITLE_ROWS)
      .map(({ row, cells }) => ({ row, text: excerptOf(cells.slice(0, MAX_COLUMNS).filter(Boolean).join(', ')) })),
    headings: headingsOf(header, rows),
    columns,
    keys: null,
    needs: null,
  };
  const ask = (needs, cause) => ({
    entries: [],
    problems: [{ row: header.row, ...cause }],
    layout: { ...layout, needs },
  });
  const missing = missingRoles(header);
  if (problem) return ask('columns', missing.length ? importProblem('no_header', { missing }) : problem);

  const isRagged = isDelimited && header !== NO_HEADER ? raggedTest(header, rows) : () => false;
  const picked = pickCells(rows, header, columns, isRagged);
  const settled = choices.keys ? { reading: choices.keys } : settleReading(picked.filter(({ keys }) => keys));
  if (settled.problem) return ask('keys', settled.problem);

  const entries = toQuestions(picked, settled.reading);
  return {
    entries: entries.filter((entry) => !entry.problem),
    problems: [
      ...(choices.sheet === undefined ? sheetsLeftOut(sheets, sheet) : []),
      ...(entries.length ? [] : [importProblem('no_rows', { row: header.row })]),
      ...entries.filter((entry) => entry.problem).map((entry) => ({ row: entry.row, ...entry.problem })),
    ],
    layout: { ...layout, keys: settled.reading },
  };
}
