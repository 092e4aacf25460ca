import { addDays, dayOfDate } from './time.js';

export const NO_STREAK = { streakCount: 0, longestStreak: 0, lastActiveDate: null };

/** The streak once a date later than `lastActiveDate` becomes active. */
export function extendStreak({ streakCount, longestStreak, lastActiveDate }, date) {
  const count = lastActiveDate && dayOfDate(date) - dayOfDate(lastActiveDate) === 1 ? streakCount + 1 : 1;
  return { streakCount: count, longestStreak: Math.max(longestStreak, count), lastActiveDate: date };
}

/** The streak of distinct active dates, given in any order. */
export const streakOf = (dates) => [...dates].sort().reduce(extendStreak, NO_STREAK);

/** The count to show: 0 once the last active date is before yesterday. */
export const streakOn = ({ streakCount, lastActiveDate }, today) =>
  lastActiveDate && lastActiveDate >= addDays(today, -1) ? streakCount : 0;
