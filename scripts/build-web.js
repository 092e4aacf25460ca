// Builds the web app into dist/web, unless it was already built from the same sources.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web-sources.sha256';
const SOURCES = [
  'src',
  'rules',
  'public',
  'index.js',
  'app.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
];

const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

const hash = createHash('sha256');
for (const file of SOURCES.flatMap(filesIn))
  if (!file.includes('__tests__')) hash.update(file).update(readFileSync(file));
const sources = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the web app…');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', OUTPUT], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  writeFileSync(STAMP, sources);
}
