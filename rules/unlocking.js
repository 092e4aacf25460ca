import { shareOf } from './rewards.js';

export const PASS_PERCENT = 60;

export const isPassed = (best) => Boolean(best) && best.correctFirstTry * 100 >= best.total * PASS_PERCENT;

/** The fewest right first answers that pass a lesson of `total` questions. */
export const passMark = (total) => Math.ceil((total * PASS_PERCENT) / 100);

/**
 * The state of the lesson at `index` among a subject's published lessons: `passed`, `completed` (finished, but under the
 * pass mark), `open` or `locked`.
 */
export function lessonState(records, lessons, index) {
  const best = records[lessons[index].id]?.best;
  if (best) return isPassed(best) ? 'passed' : 'completed';
  return index === 0 || isPassed(records[lessons[index - 1].id]?.best) ? 'open' : 'locked';
}

export const passedCount = (records, lessons) => lessons.filter(({ id }) => isPassed(records[id]?.best)).length;

/** Never 100 while a lesson is still to be passed. */
export function percentComplete(records, lessons) {
  const passed = passedCount(records, lessons);
  return Math.min(shareOf(100, passed, lessons.length), passed < lessons.length ? 99 : 100);
}

/** The first lesson not yet passed, looking in the subject `lastSubjectId` first. Null when all are passed. */
export function nextLesson(records, subjects, lastSubjectId) {
  for (const { lessons } of [...subjects.filter(({ id }) => id === lastSubjectId), ...subjects]) {
    const lesson = lessons.find(({ id }) => !isPassed(records[id]?.best));
    if (lesson) return lesson;
  }
  return null;
}
