import type { LogEntry } from '@dealbook/domain/sync/locked-book';
import type { Head } from '@dealbook/domain/wire/sync';
import type { Generated } from 'kysely';

export interface SyncTables {
  /** A workspace's present head. Whoever locks this row is the book's only writer. */
  counters: Head & {
    workspaceId: string;
    /** Of each table's latest commit, so that a pull reads only the tables that have news. */
    tableVersions: Generated<Partial<Record<string, number>>>;
  };
  /** Every head that a workspace has had. */
  heads: Head & { workspaceId: string };
  changes: LogEntry & {
    workspaceId: string;
    /** The workspace's version once the change's push was applied. */
    version: number;
    /** Orders one workspace's log, within a push too. */
    position: Generated<number>;
  };
}
