import { localDate, type CalendarDate } from '@dealbook/domain/dates/calendar-date';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import { v7 as uuidV7 } from 'uuid';
import type { Clock } from './ports/clock';
import type { RandomBytes } from './ports/random';
import type { SqlDatabase } from './ports/sql-database';
import type { Scope } from './ports/sync-client';
import { createWriter, type Writer } from './queue/writer';
import { connect } from './store/connect';
import type { BookTransaction } from './store/derivation';
import { bookMigrations, migrate } from './store/migrate';
import type { BookDb, BookSchema } from './store/schema';
import { identifyDevice } from './sync/sync-state';
import { watched, type Watched } from './watched';

/** One member's copy of one workspace. Queries are plain functions that take it. */
export interface Book {
  db: BookDb;
  membership: Membership;
  scope: Scope;
  deviceId: string;
  clock: Clock;
  today: () => CalendarDate;
  newId: () => string;
  /** The user's changes: all of them are on disk when it resolves, or none if it rejects. */
  write: <Result>(work: (writer: Writer) => Promise<Result>) => Promise<Result>;
  /** Any other change to the database. */
  transact: <Result>(work: (transaction: BookTransaction) => Promise<Result>) => Promise<Result>;
  /** Rises with every commit. */
  revision: Watched<number>;
  /** Rises with every `write`. */
  writes: Watched<number>;
  close: () => Promise<void>;
}

interface BookOptions {
  database: SqlDatabase;
  membership: Membership;
  clock: Clock;
  randomBytes: RandomBytes;
}

/** No two ids share a millisecond, so that they sort in the order in which they were made. */
function idMaker(clock: Clock, randomBytes: RandomBytes): () => string {
  let msecs = 0;
  return () => {
    msecs = Math.max(clock.now(), msecs + 1);
    return uuidV7({ msecs, random: randomBytes(16) });
  };
}

export async function openBook({
  database,
  membership,
  clock,
  randomBytes,
}: BookOptions): Promise<Book> {
  const db = connect<BookSchema>(database);
  const newId = idMaker(clock, randomBytes);
  const deviceId = await migrate(db, bookMigrations)
    .then(() => identifyDevice(db, newId))
    .catch(async (error: unknown) => {
      await database.close();
      throw error;
    });
  const revision = watched(0);
  const writes = watched(0);

  const transact: Book['transact'] = async (work) => {
    const result = await db.transaction().execute((trx) => work({ db: trx, membership }));
    revision.set(revision.get() + 1);
    return result;
  };

  return {
    db,
    membership,
    scope: { userId: membership.userId, workspaceId: membership.workspace.id },
    deviceId,
    clock,
    today: () => localDate(clock.now()),
    newId,
    async write(work) {
      const result = await transact((trx) => work(createWriter(trx, clock.now(), newId)));
      writes.set(writes.get() + 1);
      return result;
    },
    transact,
    revision,
    writes,
    close: () => db.destroy(),
  };
}
