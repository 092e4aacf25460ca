import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { PROBLEM_CODES } from '../../../rules/problems.js';
import { showLanguage, t } from '../i18n.js';

const SOURCES = join(__dirname, '../..');

const flattened = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattened(value, `${prefix}${key}.`),
  );

/** Every string of a language by its key, those of screens that load on demand included. */
function stringsOf(language) {
  const folder = join(SOURCES, 'utils/locales', language);
  const files = readdirSync(folder).filter((name) => name !== 'index.js');
  return new Map(
    files.flatMap((name) => Object.values(require(join(folder, name))).flatMap((part) => flattened(part))),
  );
}

const [english, bangla] = ['en', 'bn'].map(stringsOf);

const code = readdirSync(SOURCES, { recursive: true })
  .filter((name) => name.endsWith('.js') && !/__tests__|locales/.test(name))
  .map((name) => readFileSync(join(SOURCES, name), 'utf8'))
  .join('\n');

test('both languages have the same strings, with the same placeholders', () => {
  const placeholders = (strings) =>
    Object.fromEntries([...strings].map(([key, text]) => [key, [...new Set(text.match(/%\{\w+\}/g))].sort()]));
  expect(placeholders(bangla)).toEqual(placeholders(english));
});

test('every string that the code names exists', () => {
  const named = [...code.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  const wanted = [...named, ...PROBLEM_CODES.map((problem) => `problems.${problem}`)];
  expect(named.length).toBeGreaterThan(100);
  expect(wanted.filter((key) => !english.has(key) && !english.has(`${key}.other`))).toEqual([]);
});

test('Bangla has Bangla digits, and a name stays as it was typed', () => {
  showLanguage('bn');
  expect(t('sync.waiting', { count: 12 })).toBe('১২টি আপলোডের অপেক্ষায়');
  expect(t('home.greeting', { name: 'R2 %{name} $&' })).toBe('হ্যালো, R2 %{name} $&');
});
