import { profileProblems } from '../../rules/account.js';
import { judgeAttempt, judgePractice, refillFact } from '../../rules/facts.js';
import { describeProblems } from '../errors.js';

const invalid = (message) => ({ refusal: 'invalid_input', message });

const keyOf = ({ lessonId, revision }) => `${revision}/${lessonId}`;

const JUDGES = {
  attempt: async ({ payload }, { revisionOf, bounds }) => judgeAttempt(payload, await revisionOf(payload), bounds),

  async practice({ payload }, { revisionOf, bounds }) {
    const lessons = new Map();
    for (const answer of payload.answers) {
      const lesson = await revisionOf(answer);
      if (!lesson) break;
      lessons.set(keyOf(answer), lesson);
    }
    return judgePractice(payload, (answer) => lessons.get(keyOf(answer)), bounds);
  },

  wallet: ({ id, payload }, { bounds }) => ({ fact: refillFact(id, payload, bounds) }),

  profile({ id, payload }) {
    const problems = profileProblems(payload);
    return problems.length ? invalid(describeProblems(problems)) : { fact: { kind: 'profile', id, changes: payload } };
  },

  async report({ id, payload }, { db }) {
    const question = await db
      .selectFrom('questions')
      .select('id')
      .where('id', '=', payload.questionId)
      .where('wasPublished', '=', 1)
      .executeTakeFirst();
    return question ? { fact: { kind: 'report', id, ...payload } } : { refusal: 'unknown_question' };
  },
};

/** Grades an item as far as can be done before the wallet is locked. Gives `{ fact }` or `{ refusal, message? }`. */
export const judgeItem = (item, context) => (item.fault ? invalid(item.fault) : JUDGES[item.table](item, context));
