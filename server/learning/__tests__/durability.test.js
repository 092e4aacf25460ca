import assert from 'node:assert/strict';
import { test } from 'node:test';

import { attemptItem, seedTrack } from '../../__tests__/content.js';
import { startServer } from '../../__tests__/helpers.js';
import { request, spawnServer } from '../../__tests__/processes.js';

const PARALLEL = 64;

async function setUp(t) {
  const server = await startServer({ now: Date.now() });
  const processes = [];
  t.after(async () => {
    for (const { stop } of processes) await stop();
    await server.close();
  });
  const [lesson] = (await seedTrack(server.database)).lessons;
  const spawn = async () => processes[processes.push(await spawnServer(server.env)) - 1];
  return { ...server, spawn, newItem: () => attemptItem(lesson, server.time.now) };
}

const upload = ({ url }, { token }, item) => request(`${url}/sync`, { token, body: { items: [item] } });

test('across two processes, 64 copies of an upload pay once and 64 different ones lose nothing', async (t) => {
  const { spawn, newLearner, newItem } = await setUp(t);
  const processes = [await spawn(), await spawn()];
  async function uploadAtOnce(items) {
    const learner = await newLearner();
    const replies = await Promise.all(items.map((item, index) => upload(processes[index % 2], learner, item)));
    const statuses = replies.map(({ body }) => body.results[0].status);
    const { storedWallet, dailyXp } = (await learner.get('/progress')).body;
    const applied = statuses.filter((status) => status === 'applied').length;
    return [applied, storedWallet.xpTotal, dailyXp[0].xp, storedWallet.diamonds];
  }
  assert.deepEqual(await uploadAtOnce(Array(PARALLEL).fill(newItem())), [1, 15, 15, 2]);
  assert.deepEqual(await uploadAtOnce(Array.from({ length: PARALLEL }, newItem)), [64, 960, 960, 138]);
});

test('kill -9 under load loses no acknowledged lesson, and pays none by halves', async (t) => {
  const { spawn, newLearner, newItem } = await setUp(t);
  const doomed = await spawn();
  let acknowledgedCount = 0;

  async function playUntilKilled() {
    const learner = await newLearner();
    const acknowledged = [];
    for (;;) {
      const item = newItem();
      const reply = await upload(doomed, learner, item).catch(() => null);
      if (!reply) return { learner, acknowledged, unanswered: item };
      assert.equal(reply.body.results[0].status, 'applied');
      acknowledged.push(item);
      if (++acknowledgedCount === 500) doomed.stop('SIGKILL');
    }
  }

  const players = await Promise.all(Array.from({ length: PARALLEL }, playUntilKilled));
  assert.ok(acknowledgedCount >= 500);
  const restarted = await spawn();
  for (const { learner, acknowledged, unanswered } of players) {
    const { body } = await upload(restarted, learner, unanswered);
    assert.equal(body.wallet.xpTotal, 15 * (acknowledged.length + 1));
    const { attempts } = (await request(`${restarted.url}/account/export`, learner)).body;
    assert.deepEqual(
      attempts.map(({ id }) => id),
      [...acknowledged, unanswered].map(({ payload }) => payload.id),
    );
  }
});
