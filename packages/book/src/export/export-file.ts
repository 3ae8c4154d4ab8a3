import type { Table } from '@dealbook/domain/sheets/table';
import { writeCsv } from '@dealbook/domain/sheets/write-csv';
import { writeWorkbook } from '@dealbook/domain/sheets/write-workbook';

export interface ExportFile<Content = string | Uint8Array> {
  name: string;
  mimeType: string;
  content: Content;
}

export function csvFile(name: string, table: Table): ExportFile<string> {
  return { name: `${name}.csv`, mimeType: 'text/csv', content: writeCsv(table) };
}

export async function workbookFile(
  name: string,
  tables: readonly Table[],
): Promise<ExportFile<Uint8Array>> {
  return {
    name: `${name}.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content: await writeWorkbook(tables),
  };
}
