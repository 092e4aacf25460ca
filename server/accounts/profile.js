import { z } from 'zod';

import { MAX_FOLLOWED_TRACKS } from '../../rules/account.js';
import { toIso } from '../../rules/time.js';
import { prepared } from '../db/prepared.js';
import { INSTANT, listOf } from '../http/schemas.js';
import { isTimeZone } from '../timeZones.js';
import { accountDeleted } from './sessions.js';

/** The shapes of the fields that a learner may change. `profileProblems` checks their values. */
export const PROFILE_CHANGES = z
  .object({
    displayName: z.string().max(1000).trim(),
    dailyGoalXp: z.number(),
    followedTrackIds: listOf(z.guid().toLowerCase(), MAX_FOLLOWED_TRACKS),
    reminderTime: z.string().nullable(),
    timezone: z.string().refine(isTimeZone, 'Must be an IANA time zone such as Asia/Dhaka'),
  })
  .partial();

export const PROFILE = z.object({
  id: z.guid(),
  email: z.string(),
  displayName: z.string(),
  isEditor: z.boolean(),
  dailyGoalXp: z.int(),
  followedTrackIds: z.array(z.guid()),
  reminderTime: z.string().nullable(),
  timezone: z.string(),
  createdAt: INSTANT,
});

export const profileOf = (user) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  isEditor: Boolean(user.isEditor),
  dailyGoalXp: user.dailyGoalXp,
  followedTrackIds: JSON.parse(user.followedTrackIds),
  reminderTime: user.reminderTime,
  timezone: user.timezone,
  createdAt: toIso(user.createdAt),
});

const findUser = prepared((db, $) => db.selectFrom('users').selectAll().where('id', '=', $.userId));

export async function readProfile(db, userId) {
  const [user] = await findUser(db, { userId });
  if (!user) throw accountDeleted();
  return profileOf(user);
}

/** Stores changes that have been checked, and returns the whole profile. */
export async function changeProfile(trx, userId, changes) {
  const row = { ...changes };
  if (changes.followedTrackIds) row.followedTrackIds = JSON.stringify([...new Set(changes.followedTrackIds)]);
  if (Object.keys(row).length) await trx.updateTable('users').set(row).where('id', '=', userId).execute();
  return readProfile(trx, userId);
}
