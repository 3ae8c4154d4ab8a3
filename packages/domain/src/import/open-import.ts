import { openSpreadsheet, type FileSource } from '../sheets/open-spreadsheet';
import { stage, type Progress } from '../sheets/progress';
import { OPENING_ROWS, UnreadableFile, type Sheet } from '../sheets/sheet';
import type { TradeRole } from '../workspaces/workspace';
import type { ImportKind } from './fields';
import { countHeadings, findHeadings, layOut, type Layout } from './layout';

interface ImportSource {
  file: FileSource;
  kind: ImportKind;
  /** Without it, the sheet whose headings fit best. */
  sheetName?: string;
}

interface OpenedImport {
  sheetNames: string[];
  sheetName: string;
  layout: Layout;
}

async function fittingSheet(
  sheets: readonly Sheet[],
  kind: ImportKind,
  ownerRole: TradeRole,
  progress: Progress,
): Promise<Sheet | undefined> {
  if (sheets.length === 1) return sheets[0];
  const counts: number[] = [];
  for (const sheet of sheets) {
    const opening = await sheet.read(progress, OPENING_ROWS);
    counts.push(opening.length === 0 ? -1 : findHeadings(kind, opening, ownerRole).count);
  }
  return sheets[counts.indexOf(Math.max(...counts))];
}

export async function openImport(
  { file, kind, sheetName }: ImportSource,
  ownerRole: TradeRole,
  progress: Progress,
): Promise<OpenedImport> {
  const { format, sheets } = await openSpreadsheet(
    file,
    (cells) => countHeadings(kind, cells, ownerRole),
    stage(progress, 0, 0.1),
  );
  const sheet =
    sheets.find(({ name }) => name === sheetName) ??
    (await fittingSheet(sheets, kind, ownerRole, stage(progress, 0.1, 0.1)));
  if (!sheet) throw new UnreadableFile('empty');
  const layout = layOut(kind, await sheet.read(stage(progress, 0.1, 1)), format, ownerRole);
  if (layout.rows.length === 0 && sheets.length === 1) throw new UnreadableFile('empty');
  return { sheetNames: sheets.map(({ name }) => name), sheetName: sheet.name, layout };
}
