import { toIso } from '../../rules/time.js';

/** One page of the reported questions, the most reported first, as `{ reports, total }`. It names no learner. */
export async function listReports(db, { offset, limit }) {
  const { total } = await db
    .selectFrom('question_reports')
    .select((eb) => eb.fn.count('questionId').distinct().as('total'))
    .executeTakeFirst();
  const rows = await db
    .selectFrom('question_reports')
    .innerJoin('questions', 'questions.id', 'questionId')
    .innerJoin('lessons', 'lessons.id', 'lessonId')
    .select(['questionId', 'lessonId', 'prompt', 'title as lessonTitle'])
    .select((eb) => [eb.fn.countAll().as('count'), eb.fn.max('createdAt').as('lastReportedAt')])
    .groupBy(['questionId', 'lessonId', 'prompt', 'title'])
    .orderBy('count', 'desc')
    .orderBy('lastReportedAt', 'desc')
    .orderBy('questionId')
    .limit(limit)
    .offset(offset)
    .execute();
  if (!rows.length) return { reports: [], total };
  const ids = rows.map(({ questionId }) => questionId);
  const reasons = await db
    .selectFrom('question_reports')
    .select((eb) => ['questionId', 'reason', eb.fn.countAll().as('count')])
    .where('questionId', 'in', ids)
    .groupBy(['questionId', 'reason'])
    .execute();
  const reasonsOf = (id) => reasons.filter(({ questionId }) => questionId === id).map((r) => [r.reason, r.count]);
  const reports = rows.map((row) => ({
    ...row,
    lastReportedAt: toIso(row.lastReportedAt),
    reasons: Object.fromEntries(reasonsOf(row.questionId)),
  }));
  return { reports, total };
}

export const resolveReports = (trx, questionId) =>
  trx.deleteFrom('question_reports').where('questionId', '=', questionId).execute();
