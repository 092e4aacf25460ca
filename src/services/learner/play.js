import { entryOf, refillEntry } from '../../../rules/entries.js';
import { heartsAt, refillRefusal } from '../../../rules/hearts.js';
import { advanceQuiz, answerQuestion, quitQuiz, startQuiz } from '../../../rules/quiz.js';
import { failure } from '../client.js';

/** What a learner can do. Each action resolves once it is saved on the phone, and none waits for the network. */
export function createPlay({ journal, newId, random, offsetAt }) {
  const heartsWhen = (at) => heartsAt(journal.view().wallet, at).hearts;

  const enqueue = (table, payload) =>
    journal.inTurn(() => {
      const stamp = journal.stamp();
      return journal.enqueue(entryOf(newId(), table, payload, stamp.at), stamp);
    });

  async function endQuiz() {
    const { quiz } = journal.saved();
    if (quiz && !quiz.ending) await journal.saveQuiz(quitQuiz(quiz));
    await journal.fileEndedQuiz();
  }

  return {
    /** Starts a lesson or a practice, quitting any quiz still open, and gives it. */
    start: (plan) =>
      journal.inTurn(async () => {
        const stamp = journal.stamp();
        if (plan.mode === 'lesson' && heartsWhen(stamp.at) === 0) throw failure('no_hearts');
        await endQuiz();
        const quiz = startQuiz(plan, { id: newId(), seed: Math.floor(random() * 2 ** 31), now: stamp.at });
        await journal.saveQuiz({ ...quiz, stamp });
        return journal.saved().quiz;
      }),

    /**
     * Answers the item that `shown` has on screen. Gives `{ quiz, before }`: the quiz with its verdict, and the view from
     * just before. Throws `quiz_moved` if another tab has taken the quiz further.
     */
    answer: (shown, given) =>
      journal.inTurn(async () => {
        const before = journal.view();
        const open = before.quiz;
        if (open?.id !== shown.id || open.ending || open.answers.length !== shown.position) throw failure('quiz_moved');
        const stamp = journal.stamp();
        const moment = { now: stamp.at, hearts: heartsWhen(stamp.at) };
        const quiz = {
          ...answerQuestion({ ...open, position: shown.position }, given, moment),
          stamp,
          utcOffsetMinutes: offsetAt(stamp.at),
          dailyGoalXp: before.profile.dailyGoalXp,
        };
        await journal.saveQuiz(quiz);
        return { quiz, before };
      }),

    /** Remembers that the verdict on screen in `shown` has been read. */
    advance: (shown) =>
      journal.inTurn(async () => {
        const { quiz } = journal.saved();
        if (quiz?.id === shown.id && quiz.position === shown.position) await journal.saveQuiz(advanceQuiz(quiz));
      }),

    quit: () => journal.inTurn(endQuiz),

    refill: () =>
      journal.inTurn(async () => {
        const stamp = journal.stamp();
        const { wallet, quiz } = journal.view();
        const refusal = refillRefusal({ hearts: heartsWhen(stamp.at), diamonds: wallet.diamonds });
        if (refusal) throw failure(refusal);
        const refill = { id: newId(), at: stamp.at };
        if (quiz?.mode !== 'lesson' || quiz.ending) await journal.enqueue(refillEntry(refill), stamp);
        else await journal.saveQuiz({ ...quiz, stamp, refills: [...quiz.refills, refill] });
      }),

    changeProfile: (changes) => enqueue('profile', changes),

    report: (questionId, reason) => enqueue('report', { questionId, reason }),
  };
}
