import { create } from 'zustand';

import { entriesOfQuiz } from '../../rules/entries.js';
import { MAX_HEARTS } from '../../rules/hearts.js';
import { advanceQuiz, answerQuestion, startQuiz } from '../../rules/quiz.js';
import { payAttempt } from '../../rules/wallet.js';
import { feelVerdict } from '../services/haptics.js';
import { notifyError } from './notices.js';
import { syncNow } from './sync.js';
import { useVoices } from './voices.js';
import { learner, useWallet } from './wallet.js';

/**
 * The quiz on screen, which stays here after it has ended so that its result can be read. `draft` is the answer being
 * entered. `outcome` is what a completed lesson paid: `{ rewards, streakCount, isNewDay, bestBefore }`.
 */
export const useQuiz = create(() => ({ quiz: null, draft: null, outcome: null }));

const show = (quiz) => useQuiz.setState({ quiz, draft: null, outcome: null });

/** Shows the quiz that is saved on the phone, if one is under way. */
export function resumeQuiz() {
  const { quiz } = useWallet.getState();
  show(quiz?.ending ? null : quiz);
}

/** Quits the saved quiz, so that it is not resumed. Its answers so far still count. */
export function dropQuiz() {
  show(null);
  learner().quit().catch(notifyError);
}

/** Starts a plan from rules/plans.js. A preview is played in memory and records nothing. */
export async function beginQuiz(plan) {
  const isPreview = plan.mode === 'preview';
  useVoices.setState({ isMuted: false });
  show(isPreview ? startQuiz(plan, { id: 'preview', seed: Date.now(), now: 0 }) : await learner().start(plan));
}

export const setDraft = (draft) => useQuiz.setState({ draft });

function outcomeOf(quiz, before) {
  if (quiz.mode !== 'lesson' || quiz.ending !== 'completed') return null;
  const [{ fact }] = entriesOfQuiz(quiz);
  const { rewards, wallet } = payAttempt(before, fact);
  const bestBefore = before.records[fact.lessonId]?.best;
  return { rewards, streakCount: wallet.streakCount, isNewDay: !before.days[fact.date], bestBefore };
}

async function answered(shown, given) {
  if (shown.mode === 'preview') return { quiz: answerQuestion(shown, given, { now: 0, hearts: MAX_HEARTS }) };
  const { quiz, before } = await learner().answer(shown, given);
  // Ending a quiz that is over moves it into PendingSync, which the verdict need not wait for.
  if (quiz.ending) learner().quit().catch(syncNow);
  return { quiz, outcome: outcomeOf(quiz, before) };
}

/** Saves `given` as the answer to the item on screen, and then shows its verdict. */
export async function checkAnswer(given) {
  try {
    const next = await answered(useQuiz.getState().quiz, given);
    useQuiz.setState(next);
    feelVerdict(next.quiz.answers[next.quiz.position].isCorrect);
  } catch (error) {
    notifyError(error);
    if (error.code === 'quiz_moved') resumeQuiz();
  }
}

export function nextItem() {
  const { quiz } = useQuiz.getState();
  useQuiz.setState({ quiz: advanceQuiz(quiz), draft: null });
  if (quiz.mode !== 'preview') learner().advance(quiz).catch(notifyError);
}

export async function abandonQuiz() {
  const { quiz } = useQuiz.getState();
  if (quiz.id === useWallet.getState().quiz?.id) await learner().quit();
}
