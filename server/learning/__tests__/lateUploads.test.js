import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { fullHearts, heartsAt, replayHearts } from '../../../rules/hearts.js';
import { seededRandom, shuffled } from '../../../rules/random.js';
import { DAY, MINUTE, toIso } from '../../../rules/time.js';
import { attemptItem, practiceItem, refillItem, seedTrack, setWallet, sync } from '../../__tests__/content.js';
import { startServer } from '../../__tests__/helpers.js';

const { database, time, newLearner, close } = await startServer();
const { lessons } = await seedTrack(database, { lessons: 2, questions: 5 });
const START = time.now;
const RUNS = { seed: 20270310, numRuns: 80 };
after(close);

const minutesApart = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 1, max: 40 }) },
  fc.constantFrom(149, 150, 151, 24 * 60, 48 * 60),
);

const historyOf = (kinds) =>
  fc
    .array(fc.record({ gap: minutesApart, kind: fc.constantFrom(...kinds), wrong: fc.nat(4), lesson: fc.nat(1) }), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    })
    .map((steps) => {
      let at = START;
      return steps.map(({ gap, ...step }) => ({ ...step, at: (at += gap * MINUTE) }));
    });

function itemOf({ kind, at, wrong, lesson }) {
  if (kind === 'refill') return refillItem(at);
  if (kind === 'practice') return practiceItem(lessons[lesson], at, wrong % 2);
  return attemptItem(lessons[lesson], at, { wrong, state: kind, utcOffsetMinutes: 360 });
}

async function stateOf(learner) {
  const { lessons: best, reviews, dailyXp, storedWallet } = (await learner.get('/progress')).body;
  const byId = (list, id) => Object.fromEntries(list.map((entry) => [entry[id], entry]));
  return { best: byId(best, 'lessonId'), reviews: byId(reviews, 'questionId'), dailyXp, storedWallet };
}

test('late, shuffled and repeated uploads give the wallet and schedule of timely ones', () =>
  fc.assert(
    fc.asyncProperty(historyOf(['completed', 'abandoned', 'practice']), fc.nat(), async (steps, seed) => {
      time.now = START;
      const [timely, late] = [await newLearner(), await newLearner()];
      const items = steps.map(itemOf);
      for (const [index, item] of items.entries()) {
        time.now = steps[index].at;
        await sync(timely, item);
      }
      time.now += 3 * DAY;
      const queue = shuffled([...items, ...items.slice(0, 3)], seededRandom(seed));
      while (queue.length) await sync(late, ...queue.splice(0, 1 + (seed % 4)));
      assert.deepEqual(await stateOf(late), await stateOf(timely));
    }),
    RUNS,
  ));

test('after every upload, in any order, the Hearts are those of a replay of all events from the start', () =>
  fc.assert(
    fc.asyncProperty(historyOf(['abandoned', 'completed', 'refill']), fc.nat(), async (steps, seed) => {
      time.now = START;
      const learner = await newLearner();
      await setWallet(database, learner.id, { diamonds: 5000 });
      time.now = steps.at(-1).at;
      const events = [];
      const replayedTo = (until) =>
        heartsAt(
          replayHearts(
            fullHearts(START),
            events.filter(({ at }) => at <= until),
          ),
          until,
        );
      for (const step of shuffled(steps, seededRandom(seed))) {
        const isRefused = step.kind === 'refill' && replayedTo(step.at).hearts === 5;
        if (step.kind !== 'refill') events.push(...Array(step.wrong).fill({ kind: 'loss', at: step.at }));
        else if (!isRefused) events.push(step);
        const { outcomes, wallet } = await sync(learner, itemOf(step));
        const { hearts, heartsUpdatedAt } = replayedTo(time.now);
        assert.deepEqual(
          [outcomes[0], wallet.hearts, wallet.heartsUpdatedAt],
          [isRefused ? 'hearts_full' : 'applied', hearts, toIso(heartsUpdatedAt)],
        );
      }
    }),
    RUNS,
  ));

test('a day uploaded late mends the streak', async () => {
  time.now = START;
  const learner = await newLearner();
  time.now += 4 * DAY;
  const onDay = (day) => attemptItem(lessons[0], START + day * DAY);
  assert.equal((await sync(learner, ...[0, 1, 3, 4].map(onDay))).wallet.streakCount, 2);
  const { wallet } = await sync(learner, onDay(2));
  assert.deepEqual([wallet.streakCount, wallet.longestStreak], [5, 5]);
});
