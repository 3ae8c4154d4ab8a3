import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import type { RawBuilder } from 'kysely';
import type { BookDb } from './schema';

/** One transaction on one member's book. */
export interface BookTransaction {
  db: BookDb;
  membership: Membership;
}

/** Columns that the domain computes as rows are stored, so that SQL need only filter and add. */
export interface Derivation<Row extends SyncedRow = SyncedRow, Derived extends object = object> {
  table: SyncedTable<Row, object>;
  columns: readonly string[];
  /** Those of `columns` that change when the server assigns the table's `numberField`. */
  numberColumns?: readonly string[];
  /** Tables whose rows hang on this one by their `parentField`. Writing them computes it anew. */
  dependsOn?: readonly SyncedTable[];
  /** If given, a write to `dependsOn` recomputes only the rows that meet this SQL condition. */
  refreshCondition?: RawBuilder<unknown>;
  /** One result for each row, in order. */
  compute(rows: readonly Row[], transaction: BookTransaction): Derived[] | Promise<Derived[]>;
}
