import { choiceProblems, problemIf, textProblems } from './problems.js';

export const DAILY_GOALS = [10, 20, 30, 50];
export const DEFAULT_DAILY_GOAL = 20;
export const MAX_FOLLOWED_TRACKS = 100;
const PASSWORD_LENGTH = { min: 8, max: 128 };

export const normalEmail = (email) => email.trim().toLowerCase();

export function emailProblems(email) {
  const problems = textProblems('email', email, 1, 254);
  if (problems.length) return problems;
  return problemIf(!/^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/.test(normalEmail(email)), 'email', 'email');
}

/** Spaces in a password count, so it is not trimmed. */
export function passwordProblems(password) {
  const { length } = [...password];
  return problemIf(length < PASSWORD_LENGTH.min || length > PASSWORD_LENGTH.max, 'password', 'length', PASSWORD_LENGTH);
}

const PROFILE_PROBLEMS = {
  displayName: (name) => textProblems('displayName', name, 2, 30),
  dailyGoalXp: (goal) => choiceProblems('dailyGoalXp', goal, DAILY_GOALS),
  followedTrackIds: (ids) =>
    problemIf(ids.length > MAX_FOLLOWED_TRACKS, 'followedTrackIds', 'count', { min: 0, max: MAX_FOLLOWED_TRACKS }),
  reminderTime: (time) =>
    problemIf(time !== null && !/^([01]\d|2[0-3]):[0-5]\d$/.test(time), 'reminderTime', 'time_of_day'),
  timezone: (zone) => textProblems('timezone', zone, 1, 64),
};

/** Checks the profile fields that `changes` has. */
export const profileProblems = (changes) =>
  Object.entries(PROFILE_PROBLEMS).flatMap(([field, check]) =>
    changes[field] === undefined ? [] : check(changes[field]),
  );

/** A profile has no name until onboarding gives it one. */
export const needsOnboarding = (profile) => !profile.displayName;
