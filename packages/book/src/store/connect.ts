import { Mutex } from 'async-mutex';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlDatabase, SqlValue } from '../ports/sql-database';

/** All access takes turns: a statement run during someone else's transaction would join it. */
function takingTurns(database: SqlDatabase): Driver {
  const turn = new Mutex();
  const run = async (statement: string): Promise<void> => {
    await database.execute(statement, []);
  };
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await database.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('The book reads in pages, not streams');
    },
  };
  return {
    async init() {
      // Large pages halve the time that a restore spends on commits.
      await run('pragma page_size = 16384');
      await run('pragma cache_size = -4000');
      await run('pragma temp_store = memory');
      await run('pragma journal_mode = wal');
      await run('pragma synchronous = full');
    },
    acquireConnection: () => turn.acquire().then(() => connection),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has already rolled back, and saying so would hide the real error.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    releaseConnection() {
      turn.release();
      return Promise.resolve();
    },
    destroy: () => turn.runExclusive(database.close),
  };
}

export function connect<Schema>(database: SqlDatabase): Kysely<Schema> {
  return new Kysely({
    dialect: {
      createDriver: () => takingTurns(database),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
