import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SqlDatabase, SqlDatabases, SqlRow } from '@dealbook/book/ports/sql-database';
import Database from 'better-sqlite3';

/** The book's SQLite under Node, for tests, benchmarks and dev scripts. */
export function openSqlite(file: string): SqlDatabase {
  const database = new Database(file);
  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => {
        const statement = database.prepare<unknown[], SqlRow>(sql);
        if (!statement.reader) statement.run(parameters);
        resolve(statement.reader ? statement.all(parameters) : []);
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
