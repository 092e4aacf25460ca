import { MAX_LESSON_QUESTIONS, lessonPublishProblems, questionPublishProblems } from '../../rules/content.js';
import { messageOf } from '../../rules/problems.js';
import { recordContentChange } from '../catalogue/changes.js';
import { ApiError } from '../errors.js';
import { announce, batchesOf, childOf, countItems, findItems, lineageOf, readItem, under } from './queries.js';

function refuseUnready(problems) {
  if (problems.length) throw new ApiError(409, 'not_ready', messageOf(problems[0]), { problems });
}

export async function refuseFullLesson(trx, lessonId) {
  const count = await countItems(trx, 'questions', childOf('questions', lessonId), ['draft', 'published']);
  if (count < MAX_LESSON_QUESTIONS) return;
  throw new ApiError(409, 'lesson_full', `A lesson holds at most ${MAX_LESSON_QUESTIONS} questions`);
}

async function storeStatus(trx, kind, items, status) {
  const change = status === 'published' ? { status, wasPublished: 1 } : { status };
  for (const ids of batchesOf(items.map(({ id }) => id))) {
    await trx.updateTable(kind).set(change).where('id', 'in', ids).execute();
  }
}

const isReadyDraft = (question) => question.status === 'draft' && !questionPublishProblems(question).length;

async function publishDrafts(trx, lineage) {
  for (const { kind, item } of lineage) if (item.status === 'draft') await storeStatus(trx, kind, [item], 'published');
}

async function refuseShortLesson(trx, lessonId) {
  if ((await readItem(trx, 'lessons', lessonId)).status !== 'published') return;
  const published = await countItems(trx, 'questions', childOf('questions', lessonId), ['published']);
  refuseUnready(lessonPublishProblems(published));
}

/** `withQuestions` also publishes a lesson's ready drafts, and `withParents` the drafts above the item. All or nothing. */
export async function setStatus(trx, kind, id, status, { withQuestions, withParents } = {}) {
  const item = await readItem(trx, kind, id);
  if (kind === 'questions' && status === 'published') refuseUnready(questionPublishProblems(item));
  if (kind === 'questions' && item.status === 'retired' && status !== 'retired') {
    await refuseFullLesson(trx, item.lessonId);
  }
  if (kind === 'lessons' && withQuestions) {
    const questions = await findItems(trx, 'questions', childOf('questions', id));
    await storeStatus(trx, 'questions', questions.filter(isReadyDraft), 'published');
  }
  await storeStatus(trx, kind, [item], status);
  if (withParents) await publishDrafts(trx, await lineageOf(trx, kind, item));
  if (kind === 'lessons' || kind === 'questions') await refuseShortLesson(trx, item.lessonId ?? id);
  await announce(trx, kind, item);
  return readItem(trx, kind, id);
}

/**
 * Publishes a subject's new questions that have an explanation, its new lessons that then have enough of them, and the
 * subject and its track once there is a lesson to play. A lesson or question that an editor has unpublished stays so.
 */
export async function publishReady(trx, subjectId) {
  const subject = await readItem(trx, 'subjects', subjectId);
  const select = (kind, columns) =>
    trx
      .selectFrom(kind)
      .select(['id', 'status', ...columns])
      .where(under(kind, 'subjects', subjectId))
      .where((eb) => eb('status', '=', 'published').or(eb('status', '=', 'draft').and('wasPublished', '=', 0)))
      .execute();
  const lessons = await select('lessons', []);
  const counts = new Map(lessons.map(({ id }) => [id, 0]));
  const questions = (await select('questions', ['lessonId', 'explanation'])).filter((q) => counts.has(q.lessonId));
  const live = questions.filter((question) => question.status === 'published' || isReadyDraft(question));
  for (const { lessonId } of live) counts.set(lessonId, counts.get(lessonId) + 1);

  const isPlayable = (lessonId) => !lessonPublishProblems(counts.get(lessonId)).length;
  const newQuestions = live.filter(({ status, lessonId }) => status === 'draft' && isPlayable(lessonId));
  const newLessons = lessons.filter(({ status, id }) => status === 'draft' && isPlayable(id));
  await storeStatus(trx, 'questions', newQuestions, 'published');
  await storeStatus(trx, 'lessons', newLessons, 'published');
  const playable = lessons.filter(({ id }) => isPlayable(id));
  if (playable.length) await publishDrafts(trx, await lineageOf(trx, 'subjects', subject));
  await recordContentChange(trx, subject.trackId, [
    ...newLessons.map(({ id }) => id),
    ...newQuestions.map(({ lessonId }) => lessonId),
  ]);
  return {
    lessons: newLessons.length,
    questions: newQuestions.length,
    shortLessons: lessons.length - playable.length,
    unexplained: questions.length - live.length,
  };
}
