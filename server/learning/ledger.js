import { heartEventsOf, heartsAt, refillRefusal } from '../../rules/hearts.js';
import { chargeRefill, isCompleted, isLateDate, payAttempt } from '../../rules/wallet.js';
import { readDays, saveDay } from './days.js';
import { insertFact } from './facts.js';
import { canFold, foldHearts, replayAll, replayUntil } from './hearts.js';
import { lockWallet, saveWallet } from './wallets.js';

/** One learner's wallet, locked for one transaction, to which facts are added in order. End with `save`. */
export class Ledger {
  #trx;
  #userId;
  #now;
  #wallet;
  #days = {};
  #daysKnownFrom = null;
  #changedDates = new Set();
  #isChanged = false;
  #needsReplay = false;

  static async open(trx, userId, now) {
    return new Ledger(trx, userId, now, await lockWallet(trx, userId));
  }

  constructor(trx, userId, now, wallet) {
    this.#trx = trx;
    this.#userId = userId;
    this.#now = now;
    this.#wallet = wallet;
  }

  /** The instant at which the Hearts last changed, as of the lock. */
  get heartsChangedAt() {
    return this.#wallet.heartsChangedAt;
  }

  /** Why a refill at the instant `at` is refused, or null. */
  async refillRefusal(at) {
    const { hearts } = heartsAt(await replayUntil(this.#trx, this.#userId, at), at);
    return refillRefusal({ hearts, diamonds: this.#wallet.diamonds });
  }

  /** Stores a fact and applies it to the wallet. Gives false, and changes nothing, for a duplicate. */
  async add(itemId, fact) {
    const paid = isCompleted(fact) ? await this.#pay(fact) : null;
    const earned = fact.kind === 'attempt' && {
      xpEarned: paid?.rewards.xp ?? 0,
      diamondsEarned: paid?.rewards.diamonds ?? 0,
    };
    const number = this.#wallet.factCount + 1;
    const place = { userId: this.#userId, number, itemId, receivedAt: this.#now };
    if (!(await insertFact(this.#trx, place, { ...fact, ...earned }))) return false;

    if (paid) {
      this.#wallet = paid.wallet;
      this.#days = paid.days;
      this.#changedDates.add(fact.date);
    }
    if (fact.kind === 'refill') this.#wallet = chargeRefill(this.#wallet);
    const events = heartEventsOf(fact);
    if (canFold(this.#wallet, events)) this.#wallet = foldHearts(this.#wallet, events);
    else this.#needsReplay = true;
    this.#wallet.factCount = number;
    this.#isChanged = true;
    return true;
  }

  /** Writes what changed, and gives the wallet's row. */
  async save() {
    if (this.#needsReplay) Object.assign(this.#wallet, await replayAll(this.#trx, this.#userId));
    for (const date of this.#changedDates) await saveDay(this.#trx, this.#userId, date, this.#days[date]);
    if (this.#isChanged) await saveWallet(this.#trx, this.#userId, this.#wallet);
    return this.#wallet;
  }

  async #pay(attempt) {
    await this.#loadDays(attempt.date);
    if (!this.#days[attempt.date] && isLateDate(this.#wallet, attempt.date)) await this.#loadDays('');
    return payAttempt({ wallet: this.#wallet, days: this.#days }, attempt);
  }

  async #loadDays(from) {
    if (this.#daysKnownFrom !== null && this.#daysKnownFrom <= from) return;
    for (const { date, ...day } of await readDays(this.#trx, this.#userId, from)) this.#days[date] ??= day;
    this.#daysKnownFrom = from;
  }
}
