import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MB } from '../limits.js';
import { HEADER, ROWS, csvOf, read } from './reading.js';
import { STYLE, run, workbookOf } from './workbook.js';

const TABLE = [HEADER, ...ROWS];
const BANGLA_HEADER = ['ক্রমিক', 'প্রশ্ন', 'ক', 'খ', 'গ', 'ঘ', 'সঠিক উত্তর', 'ব্যাখ্যা'];

const refusal = (code) => (error) => error.details?.problems[0].code === code;

describe('the same questions, saved another way', () => {
  const utf16 = Buffer.from(`\ufeff${csvOf(TABLE, { delimiter: '\t' })}`, 'utf16le');
  const files = {
    semicolons: csvOf(TABLE, { delimiter: ';' }),
    tabs: csvOf(TABLE, { delimiter: '\t' }),
    'a byte-order mark': `\ufeff${csvOf(TABLE, { quotes: true })}`,
    'UTF-16': utf16,
    'big-endian UTF-16': Buffer.from(utf16).swap16(),
    CRLF: csvOf(TABLE).replaceAll('\n', '\r\n'),
    'a title with commas over semicolons': `Test 1, term 2, all, classes\n\n${csvOf(TABLE, { delimiter: ';' })}`,
    'blank rows': [[''], ...TABLE.flatMap((row) => [row, ['', '', '']])],
    'other letter case': [
      HEADER.map((name) => name.toUpperCase()),
      ...ROWS.map((row) => row.with(5, row[5].toLowerCase())),
    ],
    'decomposed letters': csvOf(TABLE).normalize('NFD'),
    'a separator after every row': csvOf([HEADER, ...ROWS.map((row) => [...row, ''])]),
    'columns in reverse': TABLE.map((row) => row.toReversed()),
    'the header twice': [HEADER, ROWS[0], HEADER, ...ROWS.slice(1)],
    'numbered prompts': [HEADER, ...ROWS.map((row, index) => row.with(0, `${index + 11}. ${row[0]}`))],
    'lettered options': [
      HEADER,
      ...ROWS.map((row) => row.map((cell, i) => (i > 0 && i < 5 ? `(${'abcd'[i - 1]}) ${cell}` : cell))),
    ],
    'Bangla headers and keys': `\ufeff${csvOf([BANGLA_HEADER, ...ROWS.map((row, i) => [i + 1, ...row.with(5, 'কখগ'[i])])])}`,
    'remarks in the header': [
      [
        'Question - max 120 characters',
        'Answer 1',
        'Answer 2',
        'Answer 3',
        'Answer 4',
        'Correct answer(s)',
        'Explanation (optional)',
      ],
      ...ROWS,
    ],
    XLSX: workbookOf({
      Cover: [['Question bank']],
      Bank: [[], [null, 'Title'], ...TABLE.map((row, i) => [i, ...row]), [9]],
    }),
  };
  for (const [name, file] of Object.entries(files)) {
    test(name, async () => {
      const { questions, problems, keys } = await read(file);
      assert.deepEqual(problems, []);
      assert.deepEqual(keys, ['Padma', 'শাপলা', 'i']);
      assert.deepEqual(questions, (await read(TABLE)).questions);
    });
  }
});

describe('XLSX cells read as the sheet shows them', () => {
  const optionsOf = async (...options) => {
    const { questions } = await read(workbookOf({ Bank: [HEADER, ['Which?', ...options, 'A']] }));
    return questions[0].options;
  };

  test('raised and lowered text stays so', async () => {
    const options = await optionsOf(
      { shared: run('10') + run('2', 'superscript') },
      { inline: run('H') + run('2', 'subscript') + run('O', 'baseline') },
      { shared: run('235') + run('U', 'baseline'), style: STYLE.superscript },
      { shared: run('x') + run('1/2', 'superscript') },
    );
    assert.deepEqual(options, ['10²', 'H₂O', '²³⁵U', 'x^(1/2)']);
  });

  test('numbers keep their format', async () => {
    const options = await optionsOf(
      { number: 0.25, style: STYLE.percent },
      { number: 26018, style: STYLE.date },
      { number: 1.5, style: STYLE.twoDecimals },
      0.1 + 0.2,
    );
    assert.deepEqual(options, ['25%', '26 March 1971', '1.50 m', '0.3']);
  });

  test('escapes are undone and pronunciation guides left out', async () => {
    const options = await optionsOf(
      { shared: '<t>&#128512; &amp;lt;</t>' },
      { shared: '<t>one_x000D_\ntwo</t>' },
      { shared: '<t>猫</t><rPh><t>ネコ</t></rPh>' },
      'a < b',
    );
    assert.deepEqual(options, ['😀 &lt;', 'one\ntwo', '猫', 'a < b']);
  });

  test('an error cell makes a bad row, numbered as in the sheet', async () => {
    const { problems } = await read(workbookOf({ Bank: [[], HEADER, [], ROWS[0].with(4, { error: '#DIV/0!' })] }));
    assert.deepEqual(problems, [[4, 'error_cell']]);
  });

  test('a second sheet of questions is named, and can be chosen', async () => {
    const file = workbookOf({ One: [HEADER, ROWS[0]], Two: [HEADER, ROWS[1]] });
    assert.match((await read(file)).messages[0], /Sheet "Two"/);
    assert.deepEqual((await read(file, { sheet: 'Two' })).keys, ['শাপলা']);
    await assert.rejects(read(file, { sheet: 'Three' }), refusal('no_such_sheet'));
  });
});

describe('refused as a whole', () => {
  const longCsv = (count) => `q,a,b,answer\n${Array.from({ length: count }, (_, i) => `Q${i},x,y,a\n`).join('')}`;
  const cases = [
    ['an empty file', () => '\n\n', 'empty_file'],
    ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'not_a_spreadsheet'],
    ['a PDF', () => '%PDF-1.7\n', 'not_a_spreadsheet'],
    ['a zip with no workbook', () => workbookOf({}), 'not_a_spreadsheet'],
    ['half an XLSX file', () => workbookOf({ Bank: TABLE }).subarray(0, 600), 'not_a_spreadsheet'],
    ['a cell of megabytes', () => workbookOf({ Bank: [HEADER, ['x'.repeat(2 * MB)]] }), 'not_a_spreadsheet'],
    ['over 20 MB', () => Buffer.alloc(20 * MB + 1, 'a'), 'file_too_large'],
    ['over 100 MB unpacked', () => workbookOf({ Bank: TABLE }, { big: ' '.repeat(100 * MB) }), 'unpacks_too_large'],
    ['over 50,000 rows', () => longCsv(50_001), 'too_many_rows'],
  ];
  for (const [name, make, code] of cases) test(name, () => assert.rejects(read(make()), refusal(code)));

  test('50,000 rows are not', async () => assert.equal((await read(longCsv(50_000))).questions.length, 50_000));
});
