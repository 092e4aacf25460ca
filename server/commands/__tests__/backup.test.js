import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { attemptItem, seedTrack, sync } from '../../__tests__/content.js';
import { createStorage, runCli, serverFor } from '../../__tests__/helpers.js';
import { request, spawnServer } from '../../__tests__/processes.js';
import { sqliteFileIn } from '../../db/sqlite.js';

/** The steps of docs/deploy.md. */
function restore(file, { DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', DATABASE_URL, file]);
  else copyFileSync(file, sqliteFileIn(DATA_DIR));
}

test('a backup made during uploads restores whole, and a phone can then send what it lacks', async (t) => {
  const { database, env, time, newLearner } = await serverFor(t, { now: Date.now() });
  const [lesson] = (await seedTrack(database)).lessons;
  const learner = await newLearner();
  const sent = [];
  const play = () => sync(learner, sent[sent.push(attemptItem(lesson, time.now)) - 1]);
  await play();

  const file = join(env.DATA_DIR, 'a backup');
  let backup;
  runCli(['backup', file], env).then((result) => (backup = result));
  while (!backup) await play();
  assert.equal(backup.status, 0, backup.stderr);
  assert.equal(statSync(file).mode & 0o077, 0);
  await play();
  const { cursor } = (await learner.get('/progress')).body;

  const fresh = await createStorage();
  restore(file, fresh.env);
  const restored = await spawnServer(fresh.env);
  t.after(() => restored.stop().then(fresh.remove));
  const { attempts, wallet } = (await request(`${restored.url}/account/export`, learner)).body;
  assert.ok(attempts.length >= 1 && attempts.length < sent.length);
  assert.equal(wallet.xpTotal, 15 * attempts.length);

  const upload = { items: [sent[0], sent.at(-1)], since: cursor };
  const { results, progress } = (await request(`${restored.url}/sync`, { ...learner, body: upload })).body;
  assert.deepEqual([results[0].status, results[1].status, progress.isWhole], ['duplicate', 'applied', true]);
});

test('a backup replaces no file, and leaves none when there is no database', async (t) => {
  const { env, remove } = await createStorage('');
  t.after(remove);
  const file = join(env.DATA_DIR, 'backup');
  const missing = await runCli(['backup', file], env);
  assert.deepEqual([missing.status, readdirSync(env.DATA_DIR)], [1, []]);
  writeFileSync(file, 'precious');
  assert.match((await runCli(['backup', file], env)).stderr, /already exists/);
  assert.equal(readFileSync(file, 'utf8'), 'precious');
});
