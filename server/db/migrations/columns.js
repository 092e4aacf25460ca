export const key = (column) => column.primaryKey().notNull();

export const required = (column) => column.notNull();

export const defaultTo = (value) => (column) => column.notNull().defaultTo(value);

/** A row that goes when the row that it refers to goes. */
export const ownedBy = (reference) => (column) => column.notNull().references(reference).onDelete('cascade');

export const createIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns);
