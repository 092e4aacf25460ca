import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Runs the SQLite writes that arrive together in one transaction, so that they share one flush to disk.
 * Each has a savepoint and fails alone. None resolves before the commit.
 */
export function sharedCommits({ connection, prepare, kysely }) {
  const run = (text) => prepare(text).run();
  let waiting = [];
  let draining = null;

  async function tryJob({ work, resolve, reject }) {
    run('SAVEPOINT job');
    try {
      const result = await work(kysely);
      run('RELEASE job');
      return () => resolve(result);
    } catch (error) {
      // Some faults, such as a full disk, undo the whole transaction.
      if (!connection.inTransaction) throw error;
      run('ROLLBACK TO job');
      run('RELEASE job');
      return () => reject(error);
    }
  }

  async function commit(jobs) {
    try {
      run('BEGIN IMMEDIATE');
      const replies = [];
      for (const job of jobs) replies.push(await tryJob(job));
      run('COMMIT');
      for (const reply of replies) reply();
    } catch (error) {
      for (const { reject } of jobs) reject(error);
      if (connection.inTransaction) run('ROLLBACK');
    }
  }

  async function drain() {
    while (waiting.length) {
      await nextTurn();
      const jobs = waiting;
      waiting = [];
      await commit(jobs);
    }
    draining = null;
  }

  const write = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });

  return { write, settled: () => draining };
}
