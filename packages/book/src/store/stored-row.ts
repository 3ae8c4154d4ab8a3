import { memoize } from '@dealbook/domain/memoize';
import { fieldsOf, type SyncedRow, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { createRowTemplate, type Values } from '@dealbook/domain/sync/values';
import type { SqlValue } from '../ports/sql-database';

type StoredValue<Value> = Value extends boolean ? 0 | 1 : Value extends object ? string : Value;

/** A row as SQLite holds it: booleans as 0 or 1, lists and objects as JSON. */
export type Stored<Row> = { [Field in keyof Row]: StoredValue<Row[Field]> };

interface FieldSchema {
  def: { type: string; innerType?: FieldSchema };
}

export function toStoredValue(value: unknown, stringify: (value: unknown) => string): SqlValue {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return value ? 1 : 0;
  return value == null ? null : stringify(value);
}

function fromStoredValue(type: string | undefined, value: unknown): unknown {
  if (type === 'boolean') return value === 1;
  const isJson = (type === 'object' || type === 'array') && typeof value === 'string';
  return isJson ? JSON.parse(value) : value;
}

const getRowDecoder = memoize((table: SyncedTable) => {
  const schemas: Partial<Record<string, FieldSchema>> = table.schema.shape;
  const template = createRowTemplate(fieldsOf(table));
  const typedFields = fieldsOf(table).map((field) => {
    const schema = schemas[field]?.def.innerType ?? schemas[field];
    return { field, type: field === 'deleted' ? 'boolean' : schema?.def.type };
  });
  return (stored: Values): Values => {
    const row = { ...template };
    for (const { field, type } of typedFields) row[field] = fromStoredValue(type, stored[field]);
    return row;
  };
});

/** Decodes the fields of `table` from a selected row, and omits any other column. */
export function fromStored<Row extends SyncedRow>(
  table: SyncedTable<Row, object>,
  stored: Stored<Row>,
): Row {
  return getRowDecoder(table)(stored) as Row;
}
