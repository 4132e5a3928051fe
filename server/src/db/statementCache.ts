import type { Database, Statement } from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

const MOST_STATEMENTS = 500;

/** The driver makes lists a third faster than objects, even with the naming done here. */
const readingLists = (statement: Statement): SqliteStatement => {
  const names = statement.columns().map(({ name }) => name);
  const named = (values: unknown): object => {
    const row: Record<string, unknown> = {};
    names.forEach((name, place) => (row[name] = (values as unknown[])[place]));
    return row;
  };
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(named),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    run: (parameters) => statement.run(parameters),
  };
};

/** Kysely prepares a statement for every query, which takes longer than running a small one. */
export const withStatementCache = (database: Database, close: () => void): SqliteDatabase => {
  const statements = new Map<string, SqliteStatement>();
  const keep = (sql: string): SqliteStatement => {
    const statement = database.prepare(sql);
    // A pragma can take effect as it is prepared.
    if (/^pragma/i.test(sql)) {
      return statement;
    }
    if (statements.size === MOST_STATEMENTS) {
      statements.clear();
    }
    const kept = statement.reader ? readingLists(statement) : statement;
    statements.set(sql, kept);
    return kept;
  };
  return {
    close,
    get inTransaction(): boolean {
      return database.inTransaction;
    },
    prepare: (sql) => statements.get(sql) ?? keep(sql),
  };
};
