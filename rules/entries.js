import { ANY_TIME, judgeAttempt, judgePractice, refillFact } from './facts.js';
import { toIso } from './time.js';

// An entry is a PendingSync `item` together with the `fact`, if any, that the phone expects the server to make of it.

export const entryOf = (id, table, payload, at, fact = null) => ({
  item: { id, table, payload, createdAt: toIso(at) },
  fact,
});

export function refillEntry({ id, at }) {
  const payload = { action: 'refill', at: toIso(at) };
  return entryOf(id, 'wallet', payload, at, refillFact(id, payload, ANY_TIME));
}

function attemptEntry(quiz, at) {
  const [lesson] = Object.values(quiz.lessons);
  const payload = {
    id: quiz.id,
    lessonId: lesson.id,
    revision: lesson.revision,
    state: quiz.ending === 'completed' ? 'completed' : 'abandoned',
    startedAt: toIso(quiz.startedAt),
    finishedAt: toIso(at),
    utcOffsetMinutes: quiz.utcOffsetMinutes,
    dailyGoalXp: quiz.dailyGoalXp,
    answers: quiz.answers.map(({ isCorrect, ...answer }) => ({ ...answer, answeredAt: toIso(answer.answeredAt) })),
  };
  const { fact } = judgeAttempt(payload, { ...lesson, questions: quiz.questions }, ANY_TIME);
  return entryOf(quiz.id, 'attempt', payload, at, fact);
}

function practiceEntry(quiz, at) {
  const answers = quiz.answers.slice(0, quiz.questions.length).map(({ questionId, given, answeredAt }, index) => {
    const { id: lessonId, revision } = quiz.lessons[quiz.questions[index].lessonId];
    return { questionId, lessonId, revision, given, answeredAt: toIso(answeredAt) };
  });
  const payload = { id: quiz.id, utcOffsetMinutes: quiz.utcOffsetMinutes, answers };
  const { fact } = judgePractice(payload, ({ lessonId }) => ({ id: lessonId, questions: quiz.questions }), ANY_TIME);
  return entryOf(quiz.id, 'practice', payload, at, fact);
}

/**
 * What a quiz has to upload so far. Refills made during it come after its attempt: sent first, they would reach a server
 * that has not heard of the lost Hearts, and be refused as needless.
 */
export function entriesOfQuiz(quiz) {
  const last = quiz.answers[quiz.answers.length - 1];
  const played = last ? [(quiz.mode === 'lesson' ? attemptEntry : practiceEntry)(quiz, last.answeredAt)] : [];
  return [...played, ...quiz.refills.map(refillEntry)];
}
