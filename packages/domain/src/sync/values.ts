import { dequal } from 'dequal/lite';
import { memoize } from '../memoize';
import type { Change } from '../wire/sync';
import { fieldsOf, newRow, type SyncedRow, type SyncedTable } from './synced-table';

/** Some fields of a row whose table is not known. */
export type Values = Record<string, unknown>;

export function fieldValue(row: object, field: string): unknown {
  return (row as Values)[field];
}

export function groupValues(table: SyncedTable, groups: readonly string[], row: object): Values {
  const values: Values = {};
  for (const group of groups) {
    for (const field of table.groups[group] ?? []) values[field] = fieldValue(row, field);
  }
  return values;
}

/** The groups of which `values` names any field. */
export function groupsIn(table: SyncedTable, values: object): string[] {
  return Object.entries(table.groups)
    .filter(([, fields]) => fields.some((field) => field in values))
    .map(([group]) => group);
}

export function differingGroups(table: SyncedTable, one: object, other: object): string[] {
  return Object.entries(table.groups)
    .filter(([, fields]) =>
      fields.some((field) => !dequal(fieldValue(one, field), fieldValue(other, field))),
    )
    .map(([group]) => group);
}

/** Copies of one template share a hidden class, which is faster than adding fields one by one. */
export function createRowTemplate(fields: readonly string[]): Values {
  return Object.fromEntries(fields.map((field) => [field, null]));
}

const getTableTemplate = memoize((table: SyncedTable) => createRowTemplate(fieldsOf(table)));

/** The row that a create starts from: the fields that only the server sets are empty. */
export function blankRow(
  table: SyncedTable,
  change: Pick<Change, 'rowId' | 'at'>,
  userId: string,
): SyncedRow {
  return { ...getTableTemplate(table), ...newRow(change.rowId, userId, change.at) };
}

export function referencesIn(table: SyncedTable, values: object): { table: string; id: string }[] {
  return Object.entries(table.references ?? {}).flatMap(([field, target]) => {
    const id = fieldValue(values, field);
    return typeof id === 'string' ? [{ table: target, id }] : [];
  });
}
