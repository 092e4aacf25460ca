import Sqlite from 'better-sqlite3';
import { execFile } from 'node:child_process';
import { open, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { sqliteFileIn } from '../db/sqlite.js';
import { OperatorError } from '../errors.js';

function copySqlite({ dataDir }, file) {
  const source = new Sqlite(sqliteFileIn(dataDir), { fileMustExist: true });
  try {
    source.prepare('vacuum into ?').run(file);
  } finally {
    source.close();
  }
}

async function dumpPostgres({ databaseUrl }, file) {
  // Other users of the machine can read a command's arguments, so the password goes in its environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    await promisify(execFile)('pg_dump', ['--format=custom', '--no-password', '--file', file, '--dbname', url.href], {
      env,
    });
  } catch (error) {
    throw new Error(error.code === 'ENOENT' ? 'pg_dump is not installed' : error.stderr.trim(), { cause: error });
  }
}

/** Copies the database as of one instant, also while it is being served. It neither migrates it nor replaces a file. */
export async function run({ operands: [name], settings }) {
  const file = resolve(name);
  const handle = await open(file, 'wx', 0o600).catch((error) => {
    throw new OperatorError(error.code === 'EEXIST' ? `${file} already exists.` : `Cannot write: ${error.message}`);
  });
  try {
    await (settings.databaseUrl ? dumpPostgres : copySqlite)(settings, file);
    await handle.sync();
  } catch (error) {
    await rm(file);
    const source = settings.databaseUrl ? 'DATABASE_URL' : sqliteFileIn(settings.dataDir);
    throw new OperatorError(`No backup was made of ${source}: ${error.message}`);
  } finally {
    await handle.close();
  }
  console.log(`Backed up to ${file}`);
}
