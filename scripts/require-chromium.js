// Says how to get Chromium before any test has run, and not once for every browser test.
import { findChromium } from '../e2e/support/chromium.js';

try {
  findChromium();
} catch (error) {
  console.error(`${error.message}\nThe other tests run without it: npm run test:node && npm run test:app`);
  process.exitCode = 1;
}
