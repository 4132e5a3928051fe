import type { Database, Statement } from 'better-sqlite3';
import type { SqliteDatabase } from 'kysely';

const MOST_STATEMENTS = 500;

/** Kysely prepares a statement for every query, which takes longer than running a small one. */
export const withStatementCache = (database: Database, close: () => void): SqliteDatabase => {
  const statements = new Map<string, Statement>();
  return {
    close,
    get inTransaction(): boolean {
      return database.inTransaction;
    },
    prepare: (sql) => {
      // A pragma can take effect as it is prepared.
      if (/^pragma/i.test(sql)) {
        return database.prepare(sql);
      }
      if (statements.size === MOST_STATEMENTS) {
        statements.clear();
      }
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
};
