import { tableOf, type Column } from '@dealbook/domain/export/columns';
import type { Table } from '@dealbook/domain/sheets/table';
import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { sql } from 'kysely';
import type { Book } from '../book';
import { fromStored, type Stored } from '../store/stored-row';

interface SheetOptions<Row> {
  name: string;
  columns: readonly Column<Row>[];
  sortField?: keyof Row & string;
}

/** Two sheets: `name` with the rows of `table`, and "Deleted `name`" with its deleted rows. */
export async function createRowTables<Row extends SyncedRow>(
  { db }: Book,
  table: SyncedTable<Row, object>,
  { name, columns, sortField = 'id' }: SheetOptions<Row>,
): Promise<Table[]> {
  const result = await sql<Stored<Row>>`
    select * from ${sql.id(table.name)} order by ${sql.id(sortField)}, id`.execute(db);
  const rows = result.rows.map((row) => fromStored(table, row));
  const currentRows = rows.filter(({ deleted }) => !deleted);
  const deletedRows = rows.filter(({ deleted }) => deleted);
  return [tableOf(name, columns, currentRows), tableOf(`Deleted ${name}`, columns, deletedRows)];
}
