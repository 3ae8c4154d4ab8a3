import { z } from 'zod';
import { idSchema, instantSchema } from '../text/fields';
import { changeSchema, type Change, type PushRequest, type Refusal } from '../wire/sync';
import type { Membership } from '../workspaces/workspace';
import { may, type SyncedRow, type SyncedTable } from './synced-table';
import { findTable } from './tables';
import { groupsIn, groupValues, type Values } from './values';

const CLOCK_TOLERANCE_MS = 60_000;

export interface PushContext {
  membership: Membership;
  now: number;
  newId: () => string;
  /** The version that the device proves the server once had and has lost, if it does. */
  rewoundFrom: number | null;
}

/** A change whose values are sound and whose time is by the server's clock. */
export interface CheckedChange extends Omit<Change, 'table'> {
  table: SyncedTable;
  deviceId: string;
  logOnly: Values;
  /** For an offer: the fields that the server had set before it lost them. */
  offered: Omit<SyncedRow, 'id' | 'version'> | null;
  /** The device's `op`. It differs from `op` for an offer without proof. */
  sentOp: Change['op'];
}

const offeredSchema = z.object({
  createdBy: idSchema,
  updatedAt: instantSchema,
  savedAt: instantSchema,
  deleted: z.boolean(),
});

function correctedTime(at: number, deviceNow: number, now: number): number {
  const offset = Math.abs(now - deviceNow) > CLOCK_TOLERANCE_MS ? now - deviceNow : 0;
  return Math.max(0, Math.min(at + offset, now));
}

/** Null unless every field of each named group is sound. Other fields are dropped. */
export function checkedValues(
  table: SyncedTable,
  groups: readonly string[],
  row: object,
): Values | null {
  const values = groupValues(table, groups, row);
  for (const [field, schema] of Object.entries<z.ZodType>(table.schema.shape)) {
    if (!(field in values)) continue;
    const parsed = schema.safeParse(values[field]);
    if (!parsed.success) return null;
    values[field] = parsed.data;
  }
  return values;
}

function carriedGroups(table: SyncedTable, { op, values }: Change): string[] {
  if (op === 'delete') return [];
  return op === 'update' ? groupsIn(table, values) : Object.keys(table.groups);
}

function offeredFields(
  { numberField }: SyncedTable,
  values: Values,
  { now, rewoundFrom }: PushContext,
): CheckedChange['offered'] {
  const { data } = offeredSchema.safeParse(values);
  if (!data || rewoundFrom === null) return null;
  const updatedAt = Math.min(data.updatedAt, now);
  // Edits within one millisecond run a row's savedAt a little ahead of the clock.
  const savedAt = Math.min(data.savedAt, now + CLOCK_TOLERANCE_MS);
  const fields = { ...data, updatedAt, savedAt };
  if (numberField === undefined) return fields;
  // Each number used up a version, so no true number is above the lost one.
  const number = z.int().min(1).max(rewoundFrom).safeParse(values[numberField]).data ?? null;
  return { ...fields, [numberField]: number };
}

export function checkChange(
  sent: unknown,
  request: Pick<PushRequest, 'deviceId' | 'now'>,
  context: PushContext,
): CheckedChange | Refusal {
  const { data: change } = changeSchema.safeParse(sent);
  const table = change && findTable(change.table);
  if (!change || !table) return 'invalid';
  if (table.kind === 'server_written' || !may(context.membership.role, 'read', table)) {
    return 'not_allowed';
  }
  const values = checkedValues(table, carriedGroups(table, change), change.values);
  const logOnly =
    change.op === 'create' && table.logOnly ? table.logOnly.safeParse(change.values).data : {};
  const offered = change.op === 'offer' ? offeredFields(table, change.values, context) : null;
  if (!values || !logOnly) return 'invalid';
  // Without proof that the server lost it, an offered row is taken as any other new row is.
  const op = change.op === 'offer' && !offered ? 'create' : change.op;
  const at = offered?.updatedAt ?? correctedTime(change.at, request.now, context.now);
  const { id, rowId, bases, op: sentOp } = change;
  const { deviceId } = request;
  return { id, rowId, bases, table, op, sentOp, deviceId, at, values, logOnly, offered };
}
