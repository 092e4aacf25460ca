import { randomUUID } from 'node:crypto';

import { MAX_LENGTH } from '../../rules/content.js';
import { KINDS } from '../../rules/editing.js';
import { strictForm } from '../../rules/typed.js';
import { childOf, countItems, findItems, under } from '../editor/queries.js';
import { questionIdentity } from './identity.js';
import { emptyPlan } from './plan.js';

const LESSON_SIZE = 10;

/** Splits questions evenly, so that the last lesson is never a stub. */
function lessonsOf(questions) {
  const count = questions.length && Math.max(1, Math.round(questions.length / LESSON_SIZE));
  const edge = (index) => Math.ceil((index * questions.length) / count);
  return Array.from({ length: count }, (_, index) => questions.slice(edge(index), edge(index + 1)));
}

const numbered = (title, number) =>
  `${[...title].slice(0, MAX_LENGTH.title - `${number}`.length - 1).join('')} ${number}`;

/** The stored question with the row's key and explanation, or null if they are the same. A blank erases nothing. */
function updateOf(stored, given) {
  const explanation = given.explanation || stored.explanation;
  const keyOf = ({ options, correct }) => strictForm(options[correct]);
  if (keyOf(given) === keyOf(stored) && explanation === stored.explanation) return null;
  // An explanation that names options by letter means the row's order of them.
  if (given.keepOrder)
    return { ...stored, options: given.options, correct: given.correct, explanation, keepOrder: true };
  return { ...stored, correct: stored.options.map(strictForm).indexOf(keyOf(given)), explanation };
}

/** Plans a bank's rows into a subject: new questions as drafts in new lessons, and known ones updated where they are. */
export async function planBank(db, entries, subject, { title = subject.title, difficulty = 'easy' }) {
  const plan = emptyPlan(subject.trackId);
  const known = new Map();
  for (const question of await findItems(db, 'questions', under('questions', 'subjects', subject.id))) {
    if (question.type !== 'single') continue;
    const identity = questionIdentity(question);
    known.set(identity, [...(known.get(identity) ?? []), question]);
  }

  const fresh = [];
  for (const { row, question } of entries) {
    const copies = known.get(questionIdentity(question)) ?? [];
    const updates = copies.map((before) => ({ kind: 'questions', item: updateOf(before, question), before, row }));
    plan.updated.push(...updates.filter(({ item }) => item));
    if (!copies.length) fresh.push(question);
    else if (!updates.some(({ item }) => item)) plan.unchanged++;
  }

  const firstOrder = await countItems(db, 'lessons', childOf('lessons', subject.id));
  const draftAt = (order) => ({ id: randomUUID(), status: 'draft', order });
  lessonsOf(fresh).forEach((questions, index) => {
    const order = firstOrder + index;
    const lesson = {
      ...draftAt(order),
      ...KINDS.lessons.defaults,
      subjectId: subject.id,
      title: numbered(title, order + 1),
      difficulty,
    };
    plan.added.lessons.push(lesson);
    plan.added.questions.push(
      ...questions.map((question, at) => Object.assign(draftAt(at), question, { lessonId: lesson.id })),
    );
  });
  return plan;
}
