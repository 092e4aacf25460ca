import { heartEventsOf } from '../../rules/hearts.js';
import { accountDeleted } from '../accounts/sessions.js';
import { placeholdersFor, prepared } from '../db/prepared.js';

const PAGE_FACTS = 100;

// Answers are stored as lists, and name their lesson only in practice. That more than halves a row.
const packAnswer = (fact) => (answer) => [
  answer.questionId,
  answer.given,
  Number(answer.isCorrect),
  Number(answer.isReview),
  answer.answeredAt,
  ...(fact.lessonId ? [] : [answer.lessonId]),
];

const unpackAnswer =
  (fact) =>
  ([questionId, given, isCorrect, isReview, answeredAt, lessonId = fact.lessonId]) => ({
    questionId,
    lessonId,
    given,
    isCorrect: Boolean(isCorrect),
    isReview: Boolean(isReview),
    answeredAt,
  });

export function factOfRow({ kind, id, body }) {
  const fact = { kind, id, ...JSON.parse(body) };
  if (fact.answers) fact.answers = fact.answers.map(unpackAnswer(fact));
  return fact;
}

const COLUMNS = ['number', 'itemId', 'id', 'kind', 'receivedAt', 'body'];

const insertRow = prepared((db) =>
  db
    .insertInto('facts')
    .values(placeholdersFor(['userId', ...COLUMNS, 'firstHeartEventAt', 'lastHeartEventAt']))
    .onConflict((conflict) => conflict.doNothing())
    .returning('number'),
);

/** Stores a fact as the learner's `number`th. Gives false, and stores nothing, if it or its item is there already. */
export async function insertFact(trx, { userId, number, itemId, receivedAt }, fact) {
  const { kind, id, ...rest } = fact;
  const times = heartEventsOf(fact)
    .map(({ at }) => at)
    .sort((a, b) => a - b);
  const span = { firstHeartEventAt: times[0] ?? null, lastHeartEventAt: times.at(-1) ?? null };
  const body = JSON.stringify({ ...rest, answers: fact.answers?.map(packAnswer(fact)) });
  const inserted = await insertRow(trx, { userId, number, itemId, id, kind, receivedAt, body, ...span });
  return inserted.length > 0;
}

const findApplied = prepared((db, $) => {
  const own = db.selectFrom('facts').select('number').where('userId', '=', $.userId);
  return own.where('itemId', '=', $.itemId).unionAll(own.where('kind', '=', $.kind).where('id', '=', $.id));
});

/** Whether the item, or the same attempt or practice under another item's id, has been applied. */
export const wasApplied = async (db, userId, { id: itemId, table, payload }) =>
  (await findApplied(db, { userId, itemId, kind: table ?? '', id: payload?.id ?? '' })).length > 0;

const findRows = prepared((db, $) =>
  db
    .selectFrom('facts')
    .select(COLUMNS)
    .where('userId', '=', $.userId)
    .where((eb) => eb.between('number', $.first, $.last))
    .orderBy('number'),
);

/** A page of a learner's rows in order of arrival, from the number `first` and not past `last`. */
export const readFactPage = (db, userId, first, last) =>
  findRows(db, { userId, first, last: Math.min(last, first + PAGE_FACTS - 1) });

/**
 * The rows numbered `first` to `last`, read a page at a time. They need no transaction, since a stored fact never
 * changes: with a wallet's `factCount` as `last`, they are exactly the facts that this wallet holds.
 */
export async function* factRows(db, userId, first, last) {
  for (let number = first; number <= last; number += PAGE_FACTS) {
    const rows = await readFactPage(db, userId, number, last);
    if (!rows.length) throw accountDeleted();
    yield* rows;
  }
}
