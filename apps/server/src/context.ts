import type { Keys } from './auth/keys';
import type { Clock } from './clock';
import type { Db } from './db/database';

/** What every feature of the server works with. */
export interface ServerContext {
  db: Db;
  /** For connections that cannot come from the pool, such as one that listens. */
  databaseUrl: string;
  clock: Clock;
  keys: Keys;
}
