import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY, MINUTE, dateAt } from '../../../rules/time.js';
import { attemptItem, practiceItem, seedTrack, sync } from '../../__tests__/content.js';
import { startServer } from '../../__tests__/helpers.js';

const { database, time, newLearner, close } = await startServer();
const { lessons } = await seedTrack(database, { lessons: 2 });
after(close);

const progress = async (learner, since = '') => (await learner.get(`/progress?since=${since}`)).body;

test('a new phone gets the best score, the daily XP and the schedule', async () => {
  const learner = await newLearner();
  await sync(learner, attemptItem(lessons[0], time.now, { wrong: 1 }));
  time.now += MINUTE;
  await sync(learner, attemptItem(lessons[0], time.now, { wrong: 2 }));
  const { lessons: best, dailyXp, reviews, isWhole, serverTime } = await progress(learner);
  assert.deepEqual(best, [{ lessonId: lessons[0].id, correctFirstTry: 2, total: 3 }]);
  assert.deepEqual(dailyXp, [{ date: '2027-03-10', xp: 10, goalPaid: false }]);
  assert.deepEqual([isWhole, serverTime], [true, time.now]);
  const [missed, , known] = reviews;
  assert.equal(missed.dueAt, '2027-03-11T00:00:00.000Z');
  assert.ok(known.dueAt > missed.dueAt);
});

test('practice feeds the schedule and leaves the wallet alone', async () => {
  const learner = await newLearner();
  const before = (await learner.get('/wallet')).body;
  assert.deepEqual((await sync(learner, practiceItem(lessons[1], time.now, null))).wallet, before);
  const { reviews, lessons: best, dailyXp } = await progress(learner);
  assert.deepEqual([reviews[0].lessonId, reviews[0].history], [lessons[1].id, [[time.now, 0, 0]]]);
  assert.deepEqual([best, dailyXp], [[], []]);
});

test('a cursor gives only what came after it', async () => {
  const learner = await newLearner();
  const upload = async (lesson, since) =>
    (await learner.post('/sync', { items: [attemptItem(lesson, time.now)], since })).body.progress;
  const first = await upload(lessons[0], (await progress(learner)).cursor);
  time.now += DAY;
  await sync(learner, attemptItem(lessons[1], time.now));
  const second = await upload(lessons[1], first.cursor);
  assert.deepEqual([first.isWhole, second.isWhole, second.storedWallet.xpTotal], [false, false, 45]);
  assert.deepEqual(
    second.lessons.map(({ lessonId }) => lessonId),
    [lessons[1].id],
  );
  assert.deepEqual(second.dailyXp, [{ date: dateAt(time.now, 0), xp: 30, goalPaid: true }]);
  assert.deepEqual(
    second.reviews.map(({ dueAt }) => dueAt),
    Array(3).fill(undefined),
  );

  const third = await progress(learner, second.cursor);
  assert.deepEqual([third.lessons, third.reviews, third.dailyXp, third.cursor], [[], [], [], second.cursor]);
});

test("a cursor that is not this learner's or this database's gives everything", async () => {
  const [learner, other] = [await newLearner(), await newLearner()];
  for (const client of [learner, other]) await sync(client, attemptItem(lessons[0], time.now));
  const whole = await progress(learner);
  for (const since of [(await progress(other)).cursor, '7.abc', '99999999999999999999.x', 'nonsense']) {
    assert.deepEqual(await progress(learner, since), whole);
  }
});
