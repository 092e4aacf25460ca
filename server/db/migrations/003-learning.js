import { createIndex, ownedBy, required } from './columns.js';

export async function createLearningTables(db) {
  await db.schema
    .createTable('wallets')
    .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
    .addColumn('xpTotal', 'bigint', required)
    .addColumn('diamonds', 'integer', required)
    .addColumn('hearts', 'integer', required)
    .addColumn('heartsUpdatedAt', 'bigint', required)
    .addColumn('streakCount', 'integer', required)
    .addColumn('longestStreak', 'integer', required)
    .addColumn('lastActiveDate', 'text')
    .addColumn('heartsChangedAt', 'bigint', required)
    .addColumn('factCount', 'integer', required)
    .execute();

  await db.schema
    .createTable('daily_xp')
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('date', 'text', required)
    .addColumn('xp', 'integer', required)
    .addColumn('goalPaid', 'integer', required)
    .addPrimaryKeyConstraint('daily_xp_key', ['userId', 'date'])
    .execute();

  // One row for each applied upload, numbered in order of arrival. An attempt's graded answers are in its `body`.
  await db.schema
    .createTable('facts')
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('number', 'integer', required)
    .addColumn('itemId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('firstHeartEventAt', 'bigint')
    .addColumn('lastHeartEventAt', 'bigint')
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('facts_key', ['userId', 'number'])
    .addUniqueConstraint('facts_item', ['userId', 'itemId'])
    .addUniqueConstraint('facts_identity', ['userId', 'kind', 'id'])
    .execute();
  await createIndex(db, 'facts', ['userId', 'lastHeartEventAt', 'firstHeartEventAt'])
    .where('lastHeartEventAt', 'is not', null)
    .execute();
}
