import { excelText, isDateFormat } from './excel-values';
import { stage, type Progress } from './progress';
import { UnreadableFile } from './sheet';
import type { XmlReader, ZippedXml } from './zipped-xml';

const WORKBOOK = 'xl/workbook.xml';

/** What the cells of every sheet refer to. */
export interface WorkbookParts {
  sheets: { name: string; path: string }[];
  strings: string[];
  /** By a cell's style number. */
  isDateStyle: boolean[];
  from1904: boolean;
}

interface Relation {
  id?: string;
  type?: string;
  path: string;
}

/** Gathers a value, or the runs of a rich text without their pronunciation guides. */
export function valueReader(): Required<Omit<XmlReader, 'hasEnough'>> & { take: () => string } {
  let value = '';
  let isValue = false;
  let isGuide = false;
  return {
    open(tag) {
      isGuide ||= tag === 'rPh';
      isValue = !isGuide && (tag === 't' || tag === 'v');
    },
    close(tag) {
      isGuide &&= tag !== 'rPh';
      isValue = false;
    },
    text(text) {
      if (isValue) value += text;
    },
    take() {
      const taken = value;
      value = '';
      return taken;
    },
  };
}

async function readRelations(zip: ZippedXml, progress: Progress): Promise<Relation[]> {
  const relations: Relation[] = [];
  const open: XmlReader['open'] = (_, attribute) => {
    const target = attribute('Target') ?? '';
    const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
    relations.push({ id: attribute('Id'), type: attribute('Type')?.split('/').at(-1), path });
  };
  await zip.read('xl/_rels/workbook.xml.rels', { open }, progress);
  return relations;
}

async function readStrings(zip: ZippedXml, path: string, progress: Progress): Promise<string[]> {
  const strings: string[] = [];
  const value = valueReader();
  function close(tag: string): void {
    value.close(tag);
    if (tag === 'si') strings.push(excelText(value.take()));
  }
  await zip.read(path, { ...value, close }, progress);
  return strings;
}

async function readDateStyles(
  zip: ZippedXml,
  path: string,
  progress: Progress,
): Promise<boolean[]> {
  const codes = new Map<number, string | undefined>();
  const isDateStyle: boolean[] = [];
  let areCellStyles = false;
  const open: XmlReader['open'] = (tag, attribute) => {
    const id = Number(attribute('numFmtId'));
    if (tag === 'numFmt') codes.set(id, attribute('formatCode'));
    if (tag.endsWith('Xfs')) areCellStyles = tag === 'cellXfs';
    if (tag === 'xf' && areCellStyles) isDateStyle.push(isDateFormat(id, codes.get(id)));
  };
  await zip.read(path, { open }, progress);
  return isDateStyle;
}

/** Hidden sheets are left out. */
export async function readWorkbookParts(
  zip: ZippedXml,
  progress: Progress,
): Promise<WorkbookParts> {
  if (!zip.has(WORKBOOK)) throw new UnreadableFile('notASheet');
  const starting = stage(progress, 0, 0);
  const relations = await readRelations(zip, starting);
  const pathOf = (key: 'id' | 'type', value = ''): string =>
    relations.find((relation) => relation[key] === value)?.path ?? '';

  const sheets: WorkbookParts['sheets'] = [];
  let from1904 = false;
  const open: XmlReader['open'] = (tag, attribute) => {
    if (tag === 'workbookPr') from1904 ||= /1|true/.test(attribute('date1904') ?? '');
    if (tag === 'sheet' && (attribute('state') ?? 'visible') === 'visible') {
      sheets.push({ name: attribute('name') ?? '', path: pathOf('id', attribute('id')) });
    }
  };
  await zip.read(WORKBOOK, { open }, starting);
  const isDateStyle = await readDateStyles(zip, pathOf('type', 'styles'), starting);
  const strings = await readStrings(zip, pathOf('type', 'sharedStrings'), progress);
  return { sheets, strings, isDateStyle, from1904 };
}
