import type { z } from 'zod';
import type { Change, Refusal } from '../wire/sync';
import type { MemberRole, Membership } from '../workspaces/workspace';

/** What every synced row has. Only the server sets these. */
export interface SyncedRow {
  id: string;
  /** The row's place in the workspace's commit order. Zero until it has been synced. */
  version: number;
  createdBy: string;
  /** When the latest edit was made. */
  updatedAt: number;
  /** When the server last took an edit. Unlike a version, it outlives a restore from backup. */
  savedAt: number;
  deleted: boolean;
}

const SYNCED_FIELDS = ['id', 'version', 'createdBy', 'updatedAt', 'savedAt', 'deleted'];

/** A row as it would be if all of a change applied. */
export interface Proposal<Row> {
  op: Change['op'];
  current: Row | null;
  next: Row;
  membership: Membership;
  now: number;
}

export interface Ruling {
  refusal?: Refusal;
  /** Groups that apply whatever the clocks say. */
  wins?: readonly string[];
  /** Groups that are superseded whatever the clocks say. */
  loses?: readonly string[];
}

type Action = 'read' | 'create' | 'update' | 'delete';

/** `Entry` is what a device supplies to create a row. */
export interface SyncedTable<
  Row extends SyncedRow = SyncedRow,
  Entry extends object = Omit<Row, keyof SyncedRow>,
> {
  name: string;
  kind: 'merged' | 'append_only' | 'server_written';
  /** The fields beyond those of `SyncedRow`. */
  schema: z.ZodObject & z.ZodType<Partial<Entry>>;
  /** Fields that win or lose a conflict together. A field in no group is the server's to set. */
  groups: Record<string, readonly string[]>;
  /** An action that is not listed is nobody's. */
  access: Partial<Record<Action, readonly MemberRole[]>>;
  /** Fields that hold the id of a row in another table, with that table's name. */
  references?: Record<string, string>;
  /** The reference to the row on whose timeline this one belongs. */
  parentField?: string;
  /** A gapless number, given on the first sync. */
  numberField?: string;
  /** A restore sends the rows with the newest such date first. */
  dateField?: string;
  /** Values that come with a new row and stay in the server's log. */
  logOnly?: z.ZodObject;
  /** What becomes of a row that is deleted while another refers to it. */
  insteadOfDelete?: Partial<Entry>;
  // Method syntax, so that tables of different rows fit in one list.
  rule?(proposal: Proposal<Row>): Ruling;
}

/** For a table whose fields do not depend on one another. */
export function groupEach(schema: z.ZodObject): SyncedTable['groups'] {
  return Object.fromEntries(Object.keys(schema.shape).map((field) => [field, [field]]));
}

/** The rule for rows that the server makes, and that devices hand back if it loses them. */
export function onlyOffered({ op }: Proposal<unknown>): Ruling {
  return op === 'offer' ? {} : { refusal: 'not_allowed' };
}

export function fieldsOf(table: SyncedTable): string[] {
  return [...SYNCED_FIELDS, ...Object.keys(table.schema.shape)];
}

export function may(role: MemberRole, action: Action, table: SyncedTable): boolean {
  return table.access[action]?.includes(role) ?? false;
}

export function newRow(id: string, createdBy: string, now: number): SyncedRow {
  return { id, version: 0, createdBy, updatedAt: now, savedAt: now, deleted: false };
}
