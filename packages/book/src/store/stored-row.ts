import { fieldsOf, type SyncedRow, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { fieldValue, type Values } from '@dealbook/domain/sync/values';
import type { SqlValue } from '../ports/sql-database';

type StoredValue<Value> = Value extends boolean ? 0 | 1 : Value extends object ? string : Value;

/** A row as SQLite holds it: booleans as 0 or 1, lists and objects as JSON. */
export type Stored<Row> = { [Field in keyof Row]: StoredValue<Row[Field]> };

interface FieldSchema {
  def: { type: string; innerType?: FieldSchema };
}

export function toStoredValue(value: unknown): SqlValue {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return value ? 1 : 0;
  return value == null ? null : JSON.stringify(value);
}

function fromStoredValue(schema: FieldSchema | undefined, value: unknown): unknown {
  const type = (schema?.def.innerType ?? schema)?.def.type;
  if (type === 'boolean') return value === 1;
  const isJson = (type === 'object' || type === 'array') && typeof value === 'string';
  return isJson ? JSON.parse(value) : value;
}

/** The table's own fields out of a selected row. Other columns are left behind. */
export function fromStored<Row extends SyncedRow>(
  table: SyncedTable<Row, object>,
  stored: Stored<Row>,
): Row {
  const schemas: Partial<Record<string, FieldSchema>> = table.schema.shape;
  const row: Values = {};
  for (const field of fieldsOf(table)) {
    row[field] = fromStoredValue(schemas[field], fieldValue(stored, field));
  }
  row.deleted = row.deleted === 1;
  return row as Row;
}
