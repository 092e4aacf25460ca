// Exports the Android and iOS bundles into dist/phone, which shows up any import that only a browser accepts.
import { runExpo } from './support/expo.js';

// React Native ships its bytecode compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runExpo([
  ...['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phone'],
  ...bytecode,
  ...process.argv.slice(2),
]);
