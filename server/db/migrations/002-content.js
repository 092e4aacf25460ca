import { createIndex, defaultTo, key, ownedBy, required } from './columns.js';

const createItemTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('id', 'text', key)
    .addColumn('order', 'integer', required)
    .addColumn('status', 'text', defaultTo('draft'))
    .addColumn('version', 'integer', defaultTo(1))
    .addColumn('wasPublished', 'integer', defaultTo(0));

// `contentTag`, a lesson's `revision` and the columns after it, and `lesson_revisions` belong to `recordContentChange`.
export async function createContentTables(db) {
  await createItemTable(db, 'tracks')
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('languageCode', 'text')
    .addColumn('contentTag', 'text', defaultTo(''))
    .execute();

  await createItemTable(db, 'subjects')
    .addColumn('trackId', 'text', ownedBy('tracks.id'))
    .addColumn('title', 'text', required)
    .execute();
  await createIndex(db, 'subjects', ['trackId', 'order']).execute();

  await createItemTable(db, 'lessons')
    .addColumn('subjectId', 'text', ownedBy('subjects.id'))
    .addColumn('title', 'text', required)
    .addColumn('difficulty', 'text', required)
    .addColumn('xpReward', 'integer', required)
    .addColumn('revision', 'integer', defaultTo(0))
    .addColumn('hash', 'text', defaultTo(''))
    .addColumn('questionCount', 'integer', defaultTo(0))
    .addColumn('goneQuestionIds', 'text', defaultTo('[]'))
    .addColumn('notes', 'text', defaultTo(''))
    .execute();
  await createIndex(db, 'lessons', ['subjectId', 'order']).execute();

  await createItemTable(db, 'questions')
    .addColumn('lessonId', 'text', ownedBy('lessons.id'))
    .addColumn('type', 'text', required)
    .addColumn('prompt', 'text', required)
    .addColumn('options', 'text', required)
    .addColumn('correct', 'text', required)
    .addColumn('explanation', 'text', defaultTo(''))
    .addColumn('lookupWord', 'text')
    .addColumn('keepOrder', 'integer', defaultTo(0))
    .addColumn('exact', 'integer', defaultTo(0))
    .addColumn('hear', 'integer', defaultTo(0))
    .addColumn('listen', 'text')
    .addColumn('tiles', 'text')
    .execute();
  await createIndex(db, 'questions', ['lessonId', 'order']).execute();

  await db.schema
    .createTable('lesson_revisions')
    .addColumn('lessonId', 'text', (column) => column.notNull().references('lessons.id'))
    .addColumn('revision', 'integer', required)
    .addColumn('xpReward', 'integer', required)
    .addColumn('questions', 'text', required)
    .addPrimaryKeyConstraint('lesson_revisions_key', ['lessonId', 'revision'])
    .execute();

  await db.schema
    .createTable('question_reports')
    .addColumn('questionId', 'text', ownedBy('questions.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('question_reports_key', ['questionId', 'userId', 'reason'])
    .execute();
  await createIndex(db, 'question_reports', ['userId']).execute();
}
