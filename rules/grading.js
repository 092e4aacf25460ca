import { isAccepted, strictForm } from './typed.js';

/** Whether `given` belongs beside left side `index`. Tiles with the same text are interchangeable. */
export const isRightPair = ({ correct }, index, given) =>
  typeof given === 'string' && strictForm(given) === strictForm(correct[index]);

/** Grades any value at all: one of the wrong kind, or null when time ran out, is a wrong answer. */
export function isRightAnswer(question, given) {
  switch (question.type) {
    case 'typed':
      return typeof given === 'string' && isAccepted(question, given);
    case 'match':
      return (
        Array.isArray(given) &&
        given.length === question.correct.length &&
        given.every((side, index) => isRightPair(question, index, side))
      );
    default:
      return given === question.correct;
  }
}

/** Whether there is a full answer to check. */
export function isFullAnswer(question, given) {
  if (given === null) return false;
  if (question.type === 'typed') return strictForm(given) !== '';
  return question.type !== 'match' || given.every((side) => side !== null);
}
