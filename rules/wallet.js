import { REFILL_COST, fullHearts, heartEventsOf, heartsAt, replayHearts } from './hearts.js';
import { rewardsFor } from './rewards.js';
import { NO_STREAK, extendStreak, streakOf, streakOn } from './streak.js';

// A ledger is `{ wallet, days }`. The wallet stands as of its last event, with times in milliseconds.
// `days` maps each active date to `{ xp, goalPaid }`.

export const newWallet = (at) => ({ xpTotal: 0, diamonds: 0, ...fullHearts(at), ...NO_STREAK });

export const isCompleted = (fact) => fact.kind === 'attempt' && fact.state === 'completed';

/** Whether paying on `date` may mend the streak, for which `payAttempt` needs every active date and not just that one. */
export const isLateDate = (wallet, date) => wallet.lastActiveDate !== null && date < wallet.lastActiveDate;

function streakWith({ wallet, days }, date) {
  if (days[date]) return {};
  return isLateDate(wallet, date) ? streakOf([...Object.keys(days), date]) : extendStreak(wallet, date);
}

/** Pays a completed attempt its XP, Diamonds and streak day. Returns the new ledger and the itemised `rewards`. */
export function payAttempt(ledger, attempt) {
  const { wallet, days } = ledger;
  const day = days[attempt.date] ?? { xp: 0, goalPaid: false };
  const rewards = rewardsFor(attempt, day);
  return {
    wallet: {
      ...wallet,
      ...streakWith(ledger, attempt.date),
      xpTotal: wallet.xpTotal + rewards.xp,
      diamonds: wallet.diamonds + rewards.diamonds,
    },
    days: { ...days, [attempt.date]: { xp: day.xp + rewards.xp, goalPaid: day.goalPaid || rewards.goalDiamonds > 0 } },
    rewards,
  };
}

export const chargeRefill = (wallet) => ({ ...wallet, diamonds: wallet.diamonds - REFILL_COST });

/** The ledger after facts that it does not hold yet. A refill that the Diamonds no longer cover is left out. */
export function applyFacts(ledger, facts) {
  let { wallet, days } = ledger;
  const events = [];
  for (const fact of facts) {
    if (fact.kind === 'refill') {
      if (wallet.diamonds < REFILL_COST) continue;
      wallet = chargeRefill(wallet);
    }
    if (isCompleted(fact)) ({ wallet, days } = payAttempt({ wallet, days }, fact));
    events.push(...heartEventsOf(fact));
  }
  return { wallet: { ...wallet, ...replayHearts(wallet, events) }, days };
}

/** The wallet as a learner sees it at the instant `now`, on their date `today`. */
export const walletAt = (wallet, now, today) => ({
  ...wallet,
  ...heartsAt(wallet, now),
  streakCount: streakOn(wallet, today),
});
