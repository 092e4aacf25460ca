import { QUIET_PERIOD, fullHearts, heartEventsOf, replayHearts } from '../../rules/hearts.js';
import { prepared } from '../db/prepared.js';
import { factOfRow } from './facts.js';

const byTime = (a, b) => a.at - b.at;

/**
 * `state` after `events`, with `heartsChangedAt`, the time of the last event that made a difference. Any loss since
 * then found no Heart to take, so a loss from that time on can be folded in without replaying what came before.
 */
export function foldHearts(state, events) {
  let folded = state;
  for (const event of [...events].sort(byTime)) {
    const next = replayHearts(folded, [event]);
    const isSame = next.hearts === folded.hearts && next.heartsUpdatedAt === folded.heartsUpdatedAt;
    if (!isSame) folded = { ...folded, ...next, heartsChangedAt: event.at };
  }
  return folded;
}

/** Whether `foldHearts` gives the same for these events as a replay of every stored one would. */
export const canFold = ({ heartsChangedAt }, events) =>
  events.every(({ kind, at }) => kind === 'loss' && at >= heartsChangedAt);

const withHeartEvents = (db, $) => db.selectFrom('facts').where('userId', '=', $.userId);

const findBetween = prepared((db, $) =>
  withHeartEvents(db, $)
    .select(['number', 'kind', 'id', 'body'])
    .where('lastHeartEventAt', '>=', $.since)
    .where('firstHeartEventAt', '<=', $.until),
);

const findLatest = prepared((db, $) =>
  withHeartEvents(db, $)
    .select('lastHeartEventAt')
    .where('lastHeartEventAt', 'is not', null)
    .orderBy('lastHeartEventAt', 'desc')
    .limit(1),
);

/** The Hearts after the stored events up to the instant `until`. It reads back only as far as a quiet period. */
export async function replayUntil(trx, userId, until) {
  for (let reach = 2 * QUIET_PERIOD; ; reach *= 4) {
    const since = until - reach;
    // Sorted here, because asking SQLite for this order makes it walk all of the learner's facts.
    const rows = (await findBetween(trx, { userId, since, until })).sort((a, b) => a.number - b.number);
    const events = rows
      .flatMap((row) => heartEventsOf(factOfRow(row)))
      .filter(({ at }) => at >= since && at <= until)
      .sort(byTime);
    const times = [since, ...events.map(({ at }) => at), until];
    const hasQuietPeriod = times.some((time, index) => time - times[index - 1] >= QUIET_PERIOD);
    if (hasQuietPeriod) return foldHearts({ ...fullHearts(since), heartsChangedAt: since }, events);
  }
}

/** The Hearts after all stored events, of which there must be one. */
export async function replayAll(trx, userId) {
  const [{ lastHeartEventAt }] = await findLatest(trx, { userId });
  return replayUntil(trx, userId, lastHeartEventAt);
}
