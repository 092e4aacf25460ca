import { toIso } from '../../rules/time.js';
import { readDays } from '../learning/days.js';
import { factOfRow, factRows } from '../learning/facts.js';
import { readWallet, shownWallet } from '../learning/wallets.js';
import { forEachInTurns } from '../pacing.js';
import { readProfile } from './profile.js';
import { forgetTries } from './throttle.js';

const withIsoTimes = (record) =>
  Object.fromEntries(
    Object.entries(record).map(([field, value]) => {
      if (field === 'answers') return [field, value.map(withIsoTimes)];
      return [field, /^at$|At$/.test(field) && value !== null ? toIso(value) : value];
    }),
  );

/** Everything stored about a learner, but for the hashes of their secrets. */
export async function exportAccount(database, user, now) {
  const userId = user.id;
  const own = (trx, table, columns) => trx.selectFrom(table).select(columns).where('userId', '=', userId).execute();
  const { profile, wallet, dailyXp, reports, sessions } = await database.read(async (trx) => ({
    profile: await readProfile(trx, userId),
    wallet: await readWallet(trx, userId),
    dailyXp: await readDays(trx, userId),
    reports: await own(trx, 'question_reports', ['questionId', 'reason', 'createdAt']),
    sessions: await own(trx, 'sessions', ['expiresAt']),
  }));
  const facts = [];
  await forEachInTurns(factRows(database.db, userId, 1, wallet.factCount), (row) =>
    facts.push(withIsoTimes({ ...factOfRow(row), receivedAt: row.receivedAt })),
  );
  const ofKind = (kind) => facts.filter((fact) => fact.kind === kind);
  return {
    exportedAt: toIso(now),
    profile,
    wallet: shownWallet(wallet, user, now),
    dailyXp,
    attempts: ofKind('attempt'),
    practice: ofKind('practice'),
    refills: ofKind('refill'),
    profileChanges: ofKind('profile'),
    reports: reports.map(withIsoTimes),
    signIns: sessions.map(withIsoTimes),
  };
}

/** Foreign keys take every row about the learner with their own, and unlink their sessions. */
export const deleteAccount = (database, userId) =>
  database.write(async (trx) => {
    // An upload locks the wallet first, and taking locks in its order rules out a deadlock.
    await trx.deleteFrom('wallets').where('userId', '=', userId).execute();
    const user = await trx.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
    if (user) await forgetTries(trx, user.email);
  });
