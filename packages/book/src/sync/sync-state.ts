import type { Head, RestorePlace } from '@dealbook/domain/wire/sync';
import type { BookDb } from '../store/schema';

export interface RestoreProgress {
  done: number;
  total: number;
}

export interface SyncState {
  /** The highest that the server has shown. */
  head: Head | null;
  /** Every row up to this version is here. Null until a restore has finished. */
  cursor: number | null;
  restore: (RestoreProgress & { cursor: number; after: RestorePlace }) | null;
  /** Set while saved rows are offered back to a server that has lost them. */
  rewind: { lostHead: Head | null; tablesDone: number; rowsDone: number } | null;
}

const NEW_STATE: SyncState = { head: null, cursor: null, restore: null, rewind: null };

/** The id lives in the database, so that a wiped phone is a new device to the server. */
export async function identifyDevice(db: BookDb, newId: () => string): Promise<string> {
  const known = await db.selectFrom('syncState').select('deviceId').executeTakeFirst();
  if (known) return known.deviceId;
  const deviceId = newId();
  await db
    .insertInto('syncState')
    .values({ deviceId, state: JSON.stringify(NEW_STATE) })
    .execute();
  return deviceId;
}

export async function readSyncState(db: BookDb): Promise<SyncState> {
  const { state } = await db.selectFrom('syncState').select('state').executeTakeFirstOrThrow();
  return JSON.parse(state) as SyncState;
}

/** A head that is lower than the one already seen is ignored. */
export async function saveSyncState(db: BookDb, changed: Partial<SyncState>): Promise<void> {
  const known = await readSyncState(db);
  const state = { ...known, ...changed };
  if (state.head && known.head && state.head.version <= known.head.version) state.head = known.head;
  await db
    .updateTable('syncState')
    .set({ state: JSON.stringify(state) })
    .execute();
}
