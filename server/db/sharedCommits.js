import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

export const LOCK_WAIT = 30_000;
const LOCK_RETRY = 10;

/**
 * Runs the SQLite writes that arrive together in one transaction, so that they share one flush to disk.
 * Each has a savepoint and fails alone. None resolves before the commit.
 */
export function sharedCommits({ connection, prepare, kysely }) {
  const run = (text) => prepare(text).run();
  let waiting = [];
  let draining = null;

  // SQLite's own wait for another process, such as an import, would stop this one, reads included.
  connection.pragma('busy_timeout = 0');
  async function begin() {
    for (let waited = 0; ; waited += LOCK_RETRY) {
      try {
        return run('BEGIN IMMEDIATE');
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || waited >= LOCK_WAIT) throw error;
        await sleep(LOCK_RETRY);
      }
    }
  }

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
      await begin();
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
