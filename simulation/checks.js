import assert from 'node:assert/strict';

import { HEART_INTERVAL } from '../rules/hearts.js';
import { recount, xpOf } from './recount.js';

const byKey = (list, key, valueOf) => Object.fromEntries(list.map((each) => [each[key], valueOf(each)]));
const runningTotals = (deeds) => deeds.reduce((totals, deed) => [...totals, totals.at(-1) + xpOf(deed)], [0]);

/** A Wallet of the API equals the recount of all that has arrived. */
export function checkWallet(world, { userId, heartsUpdatedAt, ...wallet }) {
  const nextHeartAt = wallet.hearts < 5 ? Date.parse(heartsUpdatedAt) + HEART_INTERVAL : null;
  assert.deepEqual({ ...wallet, nextHeartAt }, recount(world, world.time.now).wallet);
}

/**
 * The XP on show is that of the phone's own results, at least the first `ownCount`, plus the other phones' up to some
 * point in their order of arrival. Nothing is therefore missing or in it twice.
 */
export function checkShownXp(world, phone, shown, ownCount) {
  const arrived = [...new Set(world.arrivals.flatMap(({ ids }) => ids))].map((id) => world.deeds.get(id));
  const others = runningTotals(arrived.filter((deed) => !phone.results.includes(deed)));
  const own = runningTotals(phone.results).slice(ownCount);
  assert.ok(
    own.some((xp) => others.includes(shown - xp)),
    `${shown} XP shown, with ${own} of its own and ${others} from elsewhere`,
  );
}

/** Once all is uploaded, the server holds what the learner did, each thing once. Gives its snapshot. */
export async function checkServer(world) {
  const { deeds, arrivals, account, time } = world;
  const arrived = arrivals.flatMap(({ ids }) => ids);
  for (const [id, { kind, answers, follows = [] }] of deeds) {
    assert.equal(arrived.includes(id), answers?.length !== 0, `A ${kind} was lost`);
    const overtaken = follows.filter((lessonId) => arrived.indexOf(lessonId) > arrived.indexOf(id));
    assert.deepEqual(overtaken, [], 'A refill arrived before the Hearts that it refills were lost');
  }

  const { body: wallet } = await account.get('/wallet');
  const { body: progress } = await account.get('/progress');
  const owed = recount(world, time.now);
  checkWallet(world, wallet);
  assert.equal(wallet.xpTotal, world.xpShownInResults);
  assert.equal(progress.profile.dailyGoalXp, owed.goal);
  assert.deepEqual(
    byKey(progress.dailyXp, 'date', ({ xp }) => xp),
    owed.xpByDate,
  );
  assert.deepEqual(
    byKey(progress.lessons, 'lessonId', (best) => best.correctFirstTry / best.total),
    owed.best,
  );
  assert.deepEqual(
    byKey(progress.reviews, 'questionId', ({ history }) => new Set(history.map(String))),
    owed.firstAnswers,
  );
  return progress;
}

/** An app shows exactly the server's snapshot, schedule included, and has nothing left over. */
export function checkApp(app, progress) {
  const { wallet, days, profile, records, ...rest } = app.view();
  const expected = {};
  for (const { lessonId, questionId, history, dueAt } of progress.reviews) {
    expected[lessonId] ??= { best: null, reviews: {} };
    expected[lessonId].reviews[questionId] = { history, dueAt: Date.parse(dueAt) };
  }
  for (const { lessonId, ...best } of progress.lessons) expected[lessonId].best = best;
  assert.deepEqual(wallet, progress.storedWallet);
  assert.deepEqual(
    days,
    byKey(progress.dailyXp, 'date', ({ xp, goalPaid }) => ({ xp, goalPaid })),
  );
  assert.deepEqual(profile, progress.profile);
  assert.deepEqual(records, expected);
  assert.deepEqual([rest.quiz, rest.waiting, rest.setAside], [null, 0, 0]);
}

/** An app holds the lessons that are published now, and their keys alone. */
export async function checkContent(app, lessons) {
  const asked = (some) => some.map(({ id, revision, xpReward, questions }) => ({ id, revision, xpReward, questions }));
  assert.deepEqual(asked(await app.readLessons(await app.outlinedLessons())), asked(lessons));
  const keys = await app.storage.keys('content:lesson:');
  for (const { id } of lessons) assert.equal(keys.filter((key) => key.includes(id)).length, 1);
}
