import type { SqlDatabases, SqlRow } from '@dealbook/book/ports/sql-database';
import { openAsync, type DB } from '@op-engineering/op-sqlite';

function openFile(name: string): Promise<DB> {
  return openAsync({ name: `${name}.db` });
}

export const phoneDatabases: SqlDatabases = {
  open: async (name) => {
    const database = await openFile(name);
    return {
      execute: async (sql, parameters) => {
        const { rows } = await database.execute(sql, [...parameters]);
        return rows as SqlRow[];
      },
      close: () => database.closeAsync(),
    };
  },
  erase: async (name) => {
    const database = await openFile(name);
    try {
      // op-sqlite deletes only the main file. Leaving WAL mode makes SQLite delete the other two.
      await database.execute('PRAGMA journal_mode = DELETE');
    } finally {
      database.delete();
    }
  },
};
