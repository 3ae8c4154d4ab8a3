import type { SyncedRow } from '@dealbook/domain/sync/synced-table';
import { fieldValue } from '@dealbook/domain/sync/values';
import { CompiledQuery } from 'kysely';
import type { SqlValue } from '../ports/sql-database';
import type { BookTransaction, Derivation } from './derivation';
import { toStoredValue } from './stored-row';

/** SQLite takes 32,766 parameters, which leaves room for 65 columns. */
export const ROWS_AT_ONCE = 500;

/** What is written of a row: these fields, and then the derived columns. */
export interface Layout {
  fields: readonly string[];
  derived: readonly Derivation[];
}

async function cellsOf(
  transaction: BookTransaction,
  rows: readonly SyncedRow[],
  { fields, derived }: Layout,
): Promise<SqlValue[]> {
  const sources: [readonly string[], readonly object[]][] = [[fields, rows]];
  for (const derivation of derived) {
    sources.push([derivation.columns, await derivation.compute(rows, transaction)]);
  }
  const cells: SqlValue[] = [];
  for (let index = 0; index < rows.length; index++) {
    for (const [columns, list] of sources) {
      const values = list[index] ?? {};
      for (const column of columns) cells.push(toStoredValue(fieldValue(values, column)));
    }
  }
  return cells;
}

/**
 * Gives the ids that the statement returns, if any. It is plain text, since the query builder would
 * make an object of every cell.
 */
export async function runOnRows(
  transaction: BookTransaction,
  rows: readonly SyncedRow[],
  layout: Layout,
  statement: (columns: string[], values: string) => string,
): Promise<Set<string>> {
  const columns = [...layout.fields, ...layout.derived.flatMap((derivation) => derivation.columns)];
  const tuple = `(${columns.map(() => '?').join()})`;
  const returned = new Set<string>();
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    const some = rows.slice(start, start + ROWS_AT_ONCE);
    const text = statement(columns, `values ${some.map(() => tuple).join()}`);
    const cells = await cellsOf(transaction, some, layout);
    const query = { ...CompiledQuery.raw(text), parameters: cells };
    const result = await transaction.db.executeQuery<{ id: string }>(query);
    for (const { id } of result.rows) returned.add(id);
  }
  return returned;
}

export function listed(columns: readonly string[], prefix = ''): string {
  return columns.map((column) => `${prefix}"${column}"`).join();
}

export function assignments(columns: readonly string[], source: string): string {
  return columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = ${source}."${column}"`)
    .join();
}
