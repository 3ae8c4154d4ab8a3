import { memoize } from '@dealbook/domain/memoize';
import type { SyncedRow } from '@dealbook/domain/sync/synced-table';
import type { Values } from '@dealbook/domain/sync/values';
import { CompiledQuery } from 'kysely';
import type { SqlValue } from '../ports/sql-database';
import type { BookTransaction, Derivation } from './derivation';
import { toStoredValue } from './stored-row';

/** SQLite accepts 32,766 parameters, which allows 65 columns. */
export const BATCH_ROW_COUNT = 500;

/** The columns that a statement writes: `fields`, then the columns of each of `derived`. */
export interface Layout {
  fields: readonly string[];
  derived: readonly Derivation[];
}

function listColumns({ fields, derived }: Layout): string[] {
  return [...fields, ...derived.flatMap(({ columns }) => columns)];
}

/** Returns the values of `layout` for all `rows`, in row-major order. */
async function buildParameters(
  transaction: BookTransaction,
  rows: readonly SyncedRow[],
  layout: Layout,
): Promise<SqlValue[]> {
  const sources = [{ columns: layout.fields, records: rows as readonly object[] }];
  for (const derivation of layout.derived) {
    const records = await derivation.compute(rows, transaction);
    sources.push({ columns: derivation.columns, records });
  }
  // Rows decoded from a dictionary column share their objects.
  const stringify = memoize((value: unknown) => JSON.stringify(value));
  const parameters = new Array<SqlValue>(rows.length * listColumns(layout).length);
  let parameterIndex = 0;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    for (const { columns, records } of sources) {
      const record = records[rowIndex] as Values;
      for (const column of columns) {
        parameters[parameterIndex++] = toStoredValue(record[column], stringify);
      }
    }
  }
  return parameters;
}

/**
 * Executes the statement from `buildSql` on `rows` in batches, and returns the ids from its
 * `returning` clause. It uses raw SQL because the query builder allocates a node for each value.
 */
export async function executeInBatches(
  transaction: BookTransaction,
  rows: readonly SyncedRow[],
  layout: Layout,
  buildSql: (columns: string[], valuesClause: string) => string,
): Promise<Set<string>> {
  const columns = listColumns(layout);
  const tuple = `(${columns.map(() => '?').join()})`;
  const returnedIds = new Set<string>();
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    const statement = buildSql(columns, `values ${batch.map(() => tuple).join()}`);
    const parameters = await buildParameters(transaction, batch, layout);
    const query = { ...CompiledQuery.raw(statement), parameters };
    const result = await transaction.db.executeQuery<{ id: string }>(query);
    for (const { id } of result.rows) returnedIds.add(id);
  }
  return returnedIds;
}

export function formatColumnList(columns: readonly string[], prefix = ''): string {
  return columns.map((column) => `${prefix}"${column}"`).join();
}

export function formatAssignments(columns: readonly string[], sourceTable: string): string {
  return columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = ${sourceTable}."${column}"`)
    .join();
}
