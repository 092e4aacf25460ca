import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { readBank } from './bank.js';
import { parseCourse } from './courseFile.js';
import { readCsv } from './csv.js';
import { MAX_FILE_MB, MAX_UNPACKED_MB, MB } from './limits.js';
import { FileRefusal } from './problems.js';
import { readXlsx } from './xlsx.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const HEAD_LENGTH = 1024;
// Binary data, a PDF or a web page. One stray NUL only makes a bad row.
const OTHER_FORMAT = /\0.*\0|^\s*(%PDF-|<[?!a-z])/is;

function refuseOverSize(bytes, max) {
  if (bytes.length > max * MB) throw new FileRefusal('file_too_large', { max });
}

/** Reads a file by what it holds, whatever its name: `{ course }`, or `{ sheets, isDelimited }` with no empty sheet. */
async function readSource(bytes) {
  const head = legacyHookDecode(bytes.subarray(0, HEAD_LENGTH));
  const isCourse = /^\s*(\{|\[\s*\{)/.test(head);
  // A track's export can outgrow the spreadsheets that it was made from.
  refuseOverSize(bytes, isCourse ? MAX_UNPACKED_MB : MAX_FILE_MB);
  if (isCourse) return { course: parseCourse(legacyHookDecode(bytes)) };

  const isDelimited = !head.startsWith(ZIP_SIGNATURE);
  if (isDelimited && OTHER_FORMAT.test(head)) throw new FileRefusal('not_a_spreadsheet');
  const allSheets = isDelimited ? [{ name: '', rows: readCsv(legacyHookDecode(bytes)) }] : await readXlsx(bytes);
  const sheets = allSheets.filter(({ rows }) => rows.length);
  if (!sheets.length) throw new FileRefusal('empty_file');
  return { sheets, isDelimited };
}

/** `{ course }` for a course file, and `{ entries, problems, layout }` for a spreadsheet. It needs no database. */
export async function readImport(bytes, choices) {
  const source = await readSource(bytes);
  return source.course ? source : readBank(source, choices);
}
