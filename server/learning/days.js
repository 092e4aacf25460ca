import { placeholdersFor, prepared } from '../db/prepared.js';

const findDays = prepared((db, $) =>
  db
    .selectFrom('daily_xp')
    .select(['date', 'xp', 'goalPaid'])
    .where('userId', '=', $.userId)
    .where('date', '>=', $.from)
    .orderBy('date'),
);

const upsertDay = prepared((db) =>
  db
    .insertInto('daily_xp')
    .values(placeholdersFor(['userId', 'date', 'xp', 'goalPaid']))
    .onConflict((conflict) => conflict.columns(['userId', 'date']).doUpdateSet(placeholdersFor(['xp', 'goalPaid']))),
);

/** A learner's active dates, as `[{ date, xp, goalPaid }]`: all of them, or those on and after `from`. */
export const readDays = async (db, userId, from = '') =>
  (await findDays(db, { userId, from })).map((day) => ({ ...day, goalPaid: Boolean(day.goalPaid) }));

export const saveDay = (trx, userId, date, { xp, goalPaid }) =>
  upsertDay(trx, { userId, date, xp, goalPaid: Number(goalPaid) });
