import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { OperatorError } from '../errors.js';
import { statementNames } from './prepared.js';

const WRITE_ALONE_LOCK = 0x7175697a;

// pg gives bigints and counts as text. Ours are milliseconds and counts, which a number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

class PreparingClient extends pg.Client {
  query(text, values) {
    return super.query({ name: statementNames.get(text), text, values });
  }
}

export async function openPostgres({ databaseUrl, poolSize }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    Client: PreparingClient,
    types,
  });
  // A connection that breaks fails its own query and is replaced. With no listener it would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    await db.destroy();
    throw new OperatorError(`Cannot reach PostgreSQL: ${error.message || error.code}. Check DATABASE_URL.`);
  }

  const write = (work) => db.transaction().execute(work);
  return {
    db,
    read: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
    write,
    writeAlone: (work) =>
      write(async (trx) => {
        await sql`select pg_advisory_xact_lock(${WRITE_ALONE_LOCK})`.execute(trx);
        return work(trx);
      }),
    close: () => db.destroy(),
  };
}
