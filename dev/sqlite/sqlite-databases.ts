import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SqlDatabase, SqlDatabases, SqlRow } from '@dealbook/book/ports/sql-database';
import Database, { type Statement } from 'better-sqlite3';

const STATEMENT_CACHE_SIZE = 50;

/** The book's SQLite under Node, for tests, benchmarks and dev scripts. */
export function openSqlite(file: string): SqlDatabase {
  const database = new Database(file);
  const statements = new Map<string, Statement<unknown[], SqlRow>>();

  function prepareCached(sql: string): Statement<unknown[], SqlRow> {
    if (statements.size === STATEMENT_CACHE_SIZE) statements.clear();
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => {
        const statement = prepareCached(sql);
        // better-sqlite3 binds positional arguments faster than the elements of an array.
        if (!statement.reader) statement.run(...parameters);
        resolve(statement.reader ? statement.all(...parameters) : []);
      }),
    close: () => Promise.resolve(void database.close()),
  };
}

export function sqliteDatabases(folder: string): SqlDatabases {
  const fileOf = (name: string): string => join(folder, `${name}.sqlite`);
  return {
    open: (name) => Promise.resolve(openSqlite(fileOf(name))),
    erase(name) {
      for (const ending of ['', '-wal', '-shm']) rmSync(fileOf(name) + ending, { force: true });
      return Promise.resolve();
    },
  };
}
