import { MAX_ADAPTIVE_QUESTIONS, isPlaced, levelsToAsk, suitedLevel } from './adaptive.js';
import { DIFFICULTIES } from './content.js';
import { isRightAnswer } from './grading.js';

// A quiz is plain data, so that it can be saved and resumed:
//   mode       'lesson', 'practice' or 'preview'
//   lessons    the lessons that its questions come from, by id and without their questions
//   questions  the first pass, in the order asked; the review items follow from the wrong answers
//   reserve    in adaptive practice, the questions not yet asked, by difficulty
//   position   the item on screen, whose verdict shows once it has an answer
//   ending     null while it runs, then 'completed', 'outOfHearts' or 'quit'

const firstAnswers = (quiz) => quiz.answers.filter((answer) => !answer.isReview);

const adaptiveResults = (quiz) =>
  firstAnswers(quiz).map(({ isCorrect }, index) => ({
    isCorrect,
    difficulty: quiz.lessons[quiz.questions[index].lessonId].difficulty,
  }));

const adaptiveLevels = (quiz) => DIFFICULTIES.filter((level) => quiz.reserve[level]);

function withNextAdaptiveQuestion(quiz) {
  const results = adaptiveResults(quiz);
  const levels = adaptiveLevels(quiz);
  const level = !isPlaced(results, levels) && levelsToAsk(results, levels).find((each) => quiz.reserve[each].length);
  if (!level) return quiz;
  const [question, ...rest] = quiz.reserve[level];
  return { ...quiz, questions: [...quiz.questions, question], reserve: { ...quiz.reserve, [level]: rest } };
}

/** `plan` has `mode`, `lessons` and either `questions` or `reserve`. Any other fields are kept for the screens. */
export function startQuiz(plan, { id, seed, now }) {
  const quiz = {
    questions: [],
    ...plan,
    id,
    seed,
    startedAt: now,
    answers: [],
    refills: [],
    position: 0,
    ending: null,
  };
  return plan.reserve ? withNextAdaptiveQuestion(quiz) : quiz;
}

/** The questions missed first time, with the answer given. */
export const missesOf = (quiz) =>
  firstAnswers(quiz).flatMap(({ isCorrect, given }, index) =>
    isCorrect ? [] : [{ question: quiz.questions[index], given }],
  );

/** Every item so far: the first pass, then each missed question once. */
export const queueOf = (quiz) => [
  ...quiz.questions.map((question) => ({ question, isReview: false })),
  ...missesOf(quiz).map(({ question }) => ({ question, isReview: true })),
];

/** The answer whose verdict is on screen, or null while the question is open. */
export const verdictOf = (quiz) => quiz.answers[quiz.position] ?? null;

/** Grades the item on screen, once. `hearts` is the count just before; only a lesson can run out. */
export function answerQuestion(quiz, given, { now, hearts }) {
  if (quiz.ending || verdictOf(quiz)) return quiz;
  const { question, isReview } = queueOf(quiz)[quiz.position];
  const isCorrect = isRightAnswer(question, given);
  const answer = { questionId: question.id, given, isReview, isCorrect, answeredAt: now };
  const answered = { ...quiz, answers: [...quiz.answers, answer] };
  if (quiz.mode === 'lesson' && !isCorrect && hearts <= 1) return { ...answered, ending: 'outOfHearts' };
  const next = quiz.reserve && !isReview ? withNextAdaptiveQuestion(answered) : answered;
  return next.answers.length === queueOf(next).length ? { ...next, ending: 'completed' } : next;
}

export const advanceQuiz = (quiz) =>
  quiz.ending || !verdictOf(quiz) ? quiz : { ...quiz, position: quiz.position + 1 };

export const quitQuiz = (quiz) => (quiz.ending ? quiz : { ...quiz, ending: 'quit' });

/** Items done and in all, review items included. Their ratio never falls. */
export function stepsOf(quiz) {
  const done = quiz.answers.length;
  const isOpenEnded = quiz.reserve && done < quiz.questions.length;
  const firstPass = isOpenEnded ? MAX_ADAPTIVE_QUESTIONS : quiz.questions.length;
  return { done, total: firstPass + missesOf(quiz).length };
}

export const scoreOf = (quiz) => ({
  correctFirstTry: firstAnswers(quiz).filter((answer) => answer.isCorrect).length,
  total: quiz.questions.length,
});

/** How many of the latest answers were right in a row. */
export function runOf({ answers }) {
  let run = 0;
  while (answers[answers.length - 1 - run]?.isCorrect) run++;
  return run;
}

/** The difficulty that suits the learner after adaptive practice, or null after any other quiz. */
export const placementOf = (quiz) => (quiz.reserve ? suitedLevel(adaptiveResults(quiz), adaptiveLevels(quiz)) : null);
