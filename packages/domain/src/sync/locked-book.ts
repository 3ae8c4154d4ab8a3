import type { Change, ChangeResult } from '../wire/sync';
import type { SyncedRow, SyncedTable } from './synced-table';
import type { Values } from './values';

/** The write that gave a group its present value. */
export interface Stamp {
  /** When it was made. Never goes back. */
  at: number;
  /** The row's `savedAt` once it was taken: a device that has seen this much has seen the write. */
  savedAt: number;
  /** Every device that wrote this value. */
  devices: string[];
}

/** A row as the server keeps it. */
export interface KeptRow<Row extends SyncedRow = SyncedRow> {
  row: Row;
  /** A group that has not been edited goes by `created`. Rows that the server made have none. */
  stamps: Partial<Record<string, Stamp>>;
}

export type Verdict = Pick<ChangeResult, 'verdict' | 'refusal'>;

/** What one change did. The log answers replays, and is each row's timeline. */
export interface LogEntry extends Verdict {
  id: string;
  tableName: string;
  rowId: string;
  /** The row on whose timeline this belongs: the changed row or its parent. */
  subjectId: string;
  op: Change['op'];
  userId: string;
  at: number;
  before: Values;
  after: Values;
  /** The values that lost a conflict: this change's own, or those that it replaced unseen. */
  lost: Values;
}

/** One workspace's rows, while nobody else can write to them. */
export interface LockedBook {
  /** The rows whose `field`, by default their id, is one of `ids`. */
  rows: <Row extends SyncedRow>(
    table: SyncedTable<Row, object>,
    ids: readonly string[],
    field?: string,
  ) => Promise<KeptRow<Row>[]>;
  /** Whether any row, even a deleted one, refers to this one. */
  isReferenced: (table: SyncedTable, id: string) => Promise<boolean>;
  /** Gives each row the next version, and a number where it has none or its own is taken. */
  save: <Row extends SyncedRow>(
    table: SyncedTable<Row, object>,
    rows: readonly KeptRow<Row>[],
  ) => Promise<Row[]>;
  verdicts: (changeIds: readonly string[]) => Promise<Map<string, Verdict>>;
  log: (entries: readonly LogEntry[]) => Promise<void>;
}
