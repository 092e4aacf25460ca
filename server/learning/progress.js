import { z } from 'zod';

import { progressOf } from '../../rules/records.js';
import { dueAtOf } from '../../rules/schedule.js';
import { toIso } from '../../rules/time.js';
import { isCompleted } from '../../rules/wallet.js';
import { PROFILE, readProfile } from '../accounts/profile.js';
import { shortHash } from '../hashing.js';
import { INSTANT } from '../http/schemas.js';
import { readDays } from './days.js';
import { factOfRow, factsFrom } from './facts.js';
import { WALLET, readWallet, walletOfRow } from './wallets.js';

export const PROGRESS = z.object({
  lessons: z.array(z.object({ lessonId: z.guid(), correctFirstTry: z.int(), total: z.int() })),
  reviews: z.array(
    z.object({
      questionId: z.guid(),
      lessonId: z.guid(),
      history: z.array(z.array(z.int()).describe('[answeredAt in milliseconds, utcOffsetMinutes, 1 if right or 0]')),
      dueAt: INSTANT.optional().describe('Only when isWhole'),
    }),
  ),
  dailyXp: z.array(z.object({ date: z.iso.date(), xp: z.int(), goalPaid: z.boolean() })),
  storedWallet: WALLET.omit({ userId: true }).extend({ heartsUpdatedAt: z.int() }),
  profile: PROFILE,
  cursor: z.string(),
  isWhole: z.boolean(),
  serverTime: z.int(),
});

// A cursor names the last fact and its arrival, since after a restore from a backup its number means another fact.
const cursorOf = (userId, row) => `${row?.number ?? 0}.${shortHash(`${userId}/${row?.itemId}/${row?.receivedAt}`)}`;

/** The facts stored after the cursor `since`, or all of them if it is not this database's. */
async function readFacts(trx, userId, since) {
  const number = Number(/^(\d{1,9})\./.exec(since)?.[1] ?? 0);
  const rows = await factsFrom(trx, { userId, number });
  const isKnown = since === cursorOf(userId, number ? rows[0] : undefined);
  if (number && !isKnown) return readFacts(trx, userId, '');
  const facts = rows.slice(number ? 1 : 0).map(factOfRow);
  return { facts, isWhole: !isKnown, cursor: cursorOf(userId, rows.at(-1)) };
}

async function readTouchedDays(trx, userId, facts) {
  const dates = new Set(facts.filter(isCompleted).map(({ date }) => date));
  if (!dates.size) return [];
  return (await readDays(trx, userId, [...dates].sort()[0])).filter(({ date }) => dates.has(date));
}

/** All that a phone needs of a learner's progress, or only what is new since a cursor. */
export async function readProgress(database, userId, since, now) {
  const { facts, ...snapshot } = await database.read(async (trx) => {
    const profile = await readProfile(trx, userId);
    const storedWallet = walletOfRow(await readWallet(trx, userId));
    const found = await readFacts(trx, userId, since);
    return { ...found, dailyXp: await readTouchedDays(trx, userId, found.facts), storedWallet, profile };
  });
  const { lessons, reviews } = progressOf(facts);
  if (snapshot.isWhole) for (const review of reviews) review.dueAt = toIso(dueAtOf(review.history));
  return { lessons, reviews, ...snapshot, serverTime: now };
}
