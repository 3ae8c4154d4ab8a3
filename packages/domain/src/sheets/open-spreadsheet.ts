import type { Progress } from './progress';
import { csvSheet, type HeadingCount } from './read-csv';
import { workbookSheets } from './read-workbook';
import { MAX_FILE_BYTES, UnreadableFile, type Spreadsheet } from './sheet';

const ZIP = 'PK\x03\x04';
/** Also what an .xlsx file with a password begins with. */
const OLD_OFFICE = '\xd0\xcf\x11\xe0';
const OTHER_DOCUMENT =
  /^(%PDF|\x89PNG|\xff\xd8\xff|BEGIN:VCARD|(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table))/i;

export interface FileSource {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/** Goes by the first bytes, since a file that came through a chat may have lost its name. */
export async function openSpreadsheet(
  file: FileSource,
  countHeadings: HeadingCount,
  progress: Progress,
): Promise<Spreadsheet> {
  if (file.size > MAX_FILE_BYTES) throw new UnreadableFile('tooLarge');
  const bytes = await file.bytes();
  const opening = String.fromCharCode(...bytes.subarray(0, 32));
  if (opening.startsWith(OLD_OFFICE)) throw new UnreadableFile('oldExcel');
  if (OTHER_DOCUMENT.test(opening)) throw new UnreadableFile('notASheet');
  return opening.startsWith(ZIP)
    ? { format: 'xlsx', sheets: await workbookSheets(bytes, progress) }
    : { format: 'csv', sheets: [csvSheet(bytes, countHeadings)] };
}
