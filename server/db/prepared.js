/** The SQL of each prepared query, with the name under which PostgreSQL keeps its plan. */
export const statementNames = new Map();

// Kysely passes a symbol through as a parameter, so each one marks where a named value goes.
const PLACEHOLDERS = new Proxy({}, { get: (_, name) => Symbol(name) });

/**
 * A query that is built and compiled once, for the paths that run on every request.
 * `build(db, $)` uses `$.name` for each value, and the result is called as `query(db, { name })` to give the rows.
 */
export function prepared(build) {
  const byDialect = new Map();
  return async (db, values) => {
    const dialect = db.getExecutor().adapter.constructor;
    let compiled = byDialect.get(dialect);
    if (!compiled) {
      compiled = build(db, PLACEHOLDERS).compile();
      byDialect.set(dialect, compiled);
      if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `q${statementNames.size}`);
    }
    const parameters = compiled.parameters.map((slot) => (typeof slot === 'symbol' ? values[slot.description] : slot));
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/** `{ name: $.name }` for each of `names`, to insert or set. */
export const placeholdersFor = (names) => Object.fromEntries(names.map((name) => [name, PLACEHOLDERS[name]]));
