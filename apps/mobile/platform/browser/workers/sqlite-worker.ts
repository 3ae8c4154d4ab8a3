import type { SqlRow } from '@dealbook/book/ports/sql-database';
import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqliteCall, SqliteReply, SqliteRequest } from '../sqlite-messages';
import { filesReleased } from './files-released';

const DIRECTORY = 'dealbook';
const FILE_SUFFIXES = ['', '-journal', '-wal'];

const connections = new Map<string, Database>();

async function openPool(): Promise<SAHPoolUtil> {
  // At each start it warns that its other file system, which is not used here, is unavailable.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  const [sqlite] = await Promise.all([initSqlite(), filesReleased(DIRECTORY)]);
  return sqlite.installOpfsSAHPoolVfs({ directory: DIRECTORY });
}

async function perform(pool: SAHPoolUtil, request: SqliteRequest): Promise<SqlRow[]> {
  const path = `/${request.name}.db`;
  const connection = connections.get(path);
  switch (request.action) {
    case 'open': {
      if (connection) return [];
      await pool.reserveMinimumCapacity(pool.getFileCount() + 2 * FILE_SUFFIXES.length);
      const opened = new pool.OpfsSAHPoolDb(path);
      // This file system has no shared memory, so WAL works only under an exclusive lock.
      opened.exec('PRAGMA locking_mode = EXCLUSIVE');
      connections.set(path, opened);
      return [];
    }
    case 'execute': {
      if (!connection) throw new Error(`The database ${request.name} is closed`);
      const bind = request.parameters.length > 0 ? [...request.parameters] : undefined;
      return connection.selectObjects(request.sql, bind) as SqlRow[];
    }
    case 'close':
      connection?.close();
      connections.delete(path);
      return [];
    case 'erase':
      for (const suffix of FILE_SUFFIXES) pool.unlink(path + suffix);
      return [];
  }
}

const pool = openPool();

async function answer(call: SqliteCall): Promise<SqliteReply> {
  try {
    return { id: call.id, rows: await perform(await pool, call) };
  } catch (error) {
    return { id: call.id, error: error instanceof Error ? error.message : String(error) };
  }
}

addEventListener('message', ({ data }: MessageEvent<SqliteCall>) => {
  void answer(data).then((reply) => {
    postMessage(reply);
  });
});
