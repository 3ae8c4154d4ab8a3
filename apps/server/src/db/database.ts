import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AuthTables } from '../auth/tables';
import type { ConfirmationTables } from '../confirmations/tables';
import type { SyncTables } from '../sync/tables';
import type { WorkspaceTables } from '../workspaces/tables';

/** One tables interface for each feature folder. */
export type Database = AuthTables & WorkspaceTables & SyncTables & ConfirmationTables;

/** The pool, or a transaction on it. */
export type Db = Kysely<Database>;

export function openDatabase(url: string, onConnectionError: (error: Error) => void): Db {
  const types = new pg.TypeOverrides();
  // Paise, grams and milliseconds all stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // A calendar date must not pass through the server's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 8000,
    // An instance that vanishes in mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Node ends the process on an error event that nobody hears. The pool hears only idle
  // connections, so each gets a listener of its own, and the pool's echo needs no second report.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', () => undefined);

  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
}
