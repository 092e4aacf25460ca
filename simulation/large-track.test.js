import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DIFFICULTIES } from '../rules/content.js';
import { practicePlan, randomPicks } from '../rules/plans.js';
import { startServer } from '../server/__tests__/helpers.js';
import { launchApp } from './app.js';
import { publishTrack } from './content.js';
import { createDice } from './dice.js';
import { createDisk } from './disk.js';
import { answer, finish } from './scene.js';
import { noNetwork, wireTo } from './wire.js';

const LESSONS = 1000;
const QUESTIONS = 10;
// Android cannot read back a value of about 2 MB.
const SAFE_VALUE = 500_000;

/** Made-up Bangla from 5,000 words, so that it compresses no better than real text. */
function banglaLessons({ pick, below, random }) {
  const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
  const syllable = () => pick([...'কখগঘচছজটডতথদধনপফবভমযরলশষসহ']) + pick(['', '', ...'ািীুূেো', '্র', 'ং']);
  const words = times(5000, () => times(2 + below(3), syllable).join(''));
  const text = (count) => times(count, () => words[Math.floor(random() ** 2 * words.length)]).join(' ');
  const question = () => ({
    type: 'single',
    prompt: `${text(10 + below(10))}?`,
    options: times(4, (index) => `${text(2 + below(3))} ${'১২৩৪'[index]}`),
    correct: below(4),
    explanation: `${text(25 + below(20))}।`,
  });
  return times(LESSONS, (index) => ({
    title: text(4),
    notes: text(150),
    difficulty: DIFFICULTIES[index % 4],
    xpReward: 10,
    questions: times(QUESTIONS, question),
  }));
}

test('a Bangla track of 10,000 questions', async (t) => {
  const server = await startServer();
  t.after(server.close);
  const dice = createDice(1);
  const track = await publishTrack(server, banglaLessons(dice), dice.newId);
  const account = await server.newLearner();
  const wire = wireTo(server, { 'accept-encoding': 'gzip' });
  let bytes = 0;
  async function meteredWire(...request) {
    const reply = await wire(...request);
    bytes += reply.bytes;
    return reply;
  }
  const { body: profile } = await account.get('/profile');
  const device = { disk: createDisk(), dice, now: () => server.time.now, offset: 360, send: meteredWire };
  const phone = { ...device, profile, token: account.token, trackId: track.id };
  const app = await launchApp(phone);
  const largestValue = () => Math.max(...[...phone.disk.values.values()].map((text) => Buffer.byteLength(text)));

  async function bytesOfRefresh(onProgress) {
    bytes = 0;
    await app.refreshContent(onProgress);
    return bytes;
  }

  const steps = [];
  const whole = await bytesOfRefresh(({ done, total, held }) =>
    steps.push([done, total, held.has(track.lessons[0].id)]),
  );

  await t.test('is cached with its first lesson first, and no value near the limit', () => {
    t.diagnostic(`${whole} bytes on the wire, ${phone.disk.used()} stored, the largest value ${largestValue()}`);
    assert.deepEqual(steps[1], [5, LESSONS, true]);
    assert.ok(phone.disk.used() > 10_000_000);
    assert.ok(largestValue() < SAFE_VALUE);
  });

  await t.test('downloads under 2% of itself after one lesson is edited', async () => {
    const unchanged = await bytesOfRefresh();
    const { id, questions } = track.lessons[LESSONS / 2];
    await (await server.newEditor()).patch(`/questions/${questions[0].id}`, { prompt: 'নতুন প্রশ্ন?' });
    const edited = await bytesOfRefresh();
    t.diagnostic(`${edited} bytes after an edit (${((100 * edited) / whole).toFixed(2)}%), ${unchanged} after none`);
    assert.ok(edited < 0.02 * whole);
    phone.send = noNetwork;
    assert.equal((await app.readLessons([{ id }]))[0].questions[0].prompt, 'নতুন প্রশ্ন?');
  });

  await t.test('can all be played offline after a cold start, and its records stay small', async () => {
    const offline = await launchApp(Object.assign(phone, { send: noNetwork }));
    const outlined = await offline.outlinedLessons();
    const lessons = await offline.readLessons(outlined);
    await offline.start(practicePlan(randomPicks(outlined, 20, dice.random), lessons));
    await answer(offline, new Array(20).fill(true));
    for (const lesson of lessons) await finish(offline, lesson);
    server.time.now += 60_000;
    phone.send = wire;
    await offline.drain();
    assert.equal((await account.get('/wallet')).body.xpTotal, 15 * LESSONS);
    assert.ok(largestValue() < SAFE_VALUE);
  });
});
