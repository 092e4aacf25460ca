import { changeProfile } from '../accounts/profile.js';
import { ApiError } from '../errors.js';
import { ID } from '../http/schemas.js';
import { wasApplied } from './facts.js';
import { judgeItem } from './judge.js';
import { Ledger } from './ledger.js';
import { shownWallet } from './wallets.js';

const REFILL_REFUSALS = { not_enough_diamonds: 'Not enough Diamonds', hearts_full: 'Hearts are already full' };

const storeReport = (trx, userId, { questionId, reason }, createdAt) =>
  trx
    .insertInto('question_reports')
    .values({ questionId, userId, reason, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Applies a learner's items in order, in one durable transaction, and gives `{ results, wallet }`. */
export async function applyItems({ database, revisionOf }, user, items, now) {
  const context = { db: database.db, revisionOf, bounds: { earliest: user.createdAt, latest: now } };
  const verdicts = [];
  for (const item of items) verdicts.push(await judgeItem(item, context));

  return database.write(async (trx) => {
    const ledger = await Ledger.open(trx, user.id, now);
    let { timezone } = user;

    async function apply(item, { fact, refusal, message }) {
      const code = fact?.kind === 'refill' ? await ledger.refillRefusal(fact.at) : refusal;
      if (code) {
        const isRepeat = ID.safeParse(item.id).success && (await wasApplied(trx, user.id, item));
        return isRepeat ? { status: 'duplicate' } : { status: 'rejected', code, message };
      }
      if (!(await ledger.add(item.id, fact))) return { status: 'duplicate' };
      if (fact.kind === 'profile') ({ timezone } = await changeProfile(trx, user.id, fact.changes));
      if (fact.kind === 'report') await storeReport(trx, user.id, fact, now);
      return { status: 'applied' };
    }

    const results = [];
    for (const [index, item] of items.entries()) results.push({ id: item.id, ...(await apply(item, verdicts[index])) });
    return { results, wallet: shownWallet(await ledger.save(), { id: user.id, timezone }, now) };
  });
}

/** Refills the Hearts as they stand, unless `id` was applied before, and gives the wallet. */
export const refillNow = (database, user, id, now) =>
  database.write(async (trx) => {
    const ledger = await Ledger.open(trx, user.id, now);
    if (!(await wasApplied(trx, user.id, { id }))) {
      // A request that read the clock later may have had the lock first. Dated before it, this refill would not see it.
      const at = Math.max(now, ledger.heartsChangedAt);
      const code = await ledger.refillRefusal(at);
      if (code) throw new ApiError(409, code, REFILL_REFUSALS[code]);
      await ledger.add(id, { kind: 'refill', id, at });
    }
    return shownWallet(await ledger.save(), user, now);
  });
