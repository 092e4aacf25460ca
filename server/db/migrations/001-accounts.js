import { createIndex, defaultTo, key, ownedBy, required } from './columns.js';

export async function createAccountTables(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', defaultTo(''))
    .addColumn('isEditor', 'integer', defaultTo(0))
    .addColumn('dailyGoalXp', 'integer', required)
    .addColumn('followedTrackIds', 'text', defaultTo('[]'))
    .addColumn('reminderTime', 'text')
    .addColumn('timezone', 'text', defaultTo('UTC'))
    .addColumn('createdAt', 'bigint', required)
    .execute();

  // A session outlives its account, linked to no one, so that the learner's other phones hear of the deletion.
  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await createIndex(db, 'sessions', ['userId']).execute();

  await db.schema
    .createTable('reset_codes')
    .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('throttles')
    .addColumn('emailHash', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('throttles_key', ['emailHash', 'action'])
    .execute();
}
