import type { Progress } from '@dealbook/domain/sheets/progress';
import type { Table } from '@dealbook/domain/sheets/table';
import { SPREADSHEET_TYPE } from '@dealbook/domain/sheets/workbook-frame';
import { writeCsv } from '@dealbook/domain/sheets/write-csv';
import { writeWorkbook } from '@dealbook/domain/sheets/write-workbook';

export interface ExportFile<Content = string | Uint8Array> {
  name: string;
  mimeType: string;
  content: Content;
}

export async function csvFile(
  name: string,
  table: Table,
  progress: Progress,
): Promise<ExportFile<string>> {
  return { name: `${name}.csv`, mimeType: 'text/csv', content: await writeCsv(table, progress) };
}

export async function workbookFile(
  name: string,
  tables: readonly Table[],
  progress: Progress,
): Promise<ExportFile<Uint8Array>> {
  return {
    name: `${name}.xlsx`,
    mimeType: `${SPREADSHEET_TYPE}.sheet`,
    content: await writeWorkbook(tables, progress),
  };
}
