import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

export const folder = mkdtempSync(path.join(tmpdir(), 'dealbook-phone-'));

/** op-sqlite over real SQLite files. Like the real one, `delete` removes only the main file. */
export async function openAsync({ name }: { name: string }) {
  const file = path.join(folder, name);
  const database = new Sqlite(file);
  return {
    async execute(sql: string, parameters: unknown[] = []) {
      const statement = database.prepare(sql);
      if (statement.reader) return { rows: statement.all(...parameters) };
      statement.run(...parameters);
      return { rows: [] };
    },
    closeAsync: async () => void database.close(),
    delete() {
      database.close();
      rmSync(file);
    },
  };
}
