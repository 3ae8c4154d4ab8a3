import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sqliteDatabases } from '../../dev/sqlite/sqlite-databases';

/** A phone's storage: real SQLite files. `onStatement` sees each statement first, and may throw. */
export function phoneDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'dealbook-phone-'));
  const files = sqliteDatabases(folder);
  const opened = new Set();

  const disk = {
    onStatement: null,
    bookFiles: () =>
      readdirSync(folder)
        .filter((name) => name.startsWith('book-'))
        .map((name) => join(folder, name)),
    /** What one run of the app sees. Once that run is dead, nothing that it asks for ever returns. */
    databases: (run) => ({
      erase: files.erase,
      async open(name) {
        const database = await files.open(name);
        opened.add(database);
        return {
          close: database.close,
          async execute(sql, parameters) {
            if (run.alive) disk.onStatement?.(sql, parameters);
            return run.alive
              ? await database.execute(sql, parameters)
              : new Promise(() => undefined);
          },
        };
      },
    }),
    /** As when the process dies: an open transaction never commits. */
    dropConnections() {
      for (const database of opened) void database.close();
      opened.clear();
    },
    loseBooks() {
      for (const file of disk.bookFiles()) rmSync(file);
    },
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
  return disk;
}
