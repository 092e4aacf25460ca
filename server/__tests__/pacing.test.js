import assert from 'node:assert/strict';
import { test } from 'node:test';

import { forEachInTurns } from '../pacing.js';

test('long work lets what is waiting run before it ends', async (t) => {
  let elapsed = 0;
  t.mock.method(performance, 'now', () => elapsed);
  const seen = [];
  setImmediate(() => seen.push('another request'));
  await forEachInTurns([0, 1000, 0], (cost) => {
    elapsed += cost;
    seen.push(cost);
  });
  assert.deepEqual(seen, [0, 1000, 'another request', 0]);
});
