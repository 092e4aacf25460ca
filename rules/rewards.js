export const PERFECT_BONUS_XP = 5;
const LESSON_DIAMONDS = 2;
const GOAL_DIAMONDS = 10;

/** `amount × part / whole`, rounded half up in integers, since floats put 11 × (15 / 22) just under 7.5. */
export const shareOf = (amount, part, whole) => (whole ? Math.floor((2 * amount * part + whole) / (2 * whole)) : 0);

export const percentOf = (part, whole) => shareOf(100, part, whole);

/** What a completed attempt earns, given its date's `{ xp, goalPaid }` so far. */
export function rewardsFor({ xpReward, correctFirstTry, total, dailyGoalXp }, day) {
  const lessonXp = shareOf(xpReward, correctFirstTry, total);
  const perfectXp = correctFirstTry === total ? PERFECT_BONUS_XP : 0;
  const xp = lessonXp + perfectXp;
  const goalDiamonds = !day.goalPaid && day.xp + xp >= dailyGoalXp ? GOAL_DIAMONDS : 0;
  return {
    lessonXp,
    perfectXp,
    xp,
    lessonDiamonds: LESSON_DIAMONDS,
    goalDiamonds,
    diamonds: LESSON_DIAMONDS + goalDiamonds,
  };
}
