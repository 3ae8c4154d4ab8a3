import type { Heading } from './table';

const OPEN_XML = 'http://schemas.openxmlformats.org';
const RELATIONS = `${OPEN_XML}/officeDocument/2006/relationships`;

export const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const NAMESPACE = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;

/** A kind's place here is its cells' style number. */
const FORMATS: Record<Heading['kind'], { id: number; code?: string }> = {
  number: { id: 0 },
  // Keeps "=1+1" and "007" as they are even when the cell is edited.
  text: { id: 49 },
  // Excel groups by thousands unless Windows is set to India, so lakhs and crores are spelt out.
  money: { id: 164, code: '[>=10000000]##\\,##\\,##\\,##0.00;[>=100000]##\\,##\\,##0.00;#,##0.00' },
  date: { id: 165, code: 'dd\\-mm\\-yyyy' },
  time: { id: 166, code: 'dd\\-mm\\-yyyy\\ hh:mm' },
};

const STYLES = [...Object.keys(FORMATS), 'textHeading', 'figureHeading'];

export function styleOf(name: Heading['kind'] | 'textHeading' | 'figureHeading'): number {
  return STYLES.indexOf(name);
}

/** Excel writes what XML cannot hold as `_x001B_`, so text of that very shape is guarded too. */
export function xmlText(text: string): string {
  return text
    .replace(
      /(?![\t\n])[\p{Cc}\ufffe\uffff]|_(?=x[0-9a-f]{4}_)/giu,
      (mark) => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function list(tag: string, items: readonly string[]): string {
  return `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
}

function styleSheet(): string {
  const formats = Object.values(FORMATS);
  const style = (format: number, font: number, align: string): string =>
    `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment horizontal="${align}"/></xf>`;
  return [
    `<styleSheet ${NAMESPACE}>`,
    list(
      'numFmts',
      formats.flatMap(({ id, code }) =>
        code ? `<numFmt numFmtId="${id}" formatCode="${xmlText(code)}"/>` : [],
      ),
    ),
    list(
      'fonts',
      ['', '<b/>'].map((weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`),
    ),
    list(
      'fills',
      ['none', 'gray125'].map((type) => `<fill><patternFill patternType="${type}"/></fill>`),
    ),
    list('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    list('cellXfs', [
      ...formats.map(({ id }) => style(id, 0, 'general')),
      style(0, 1, 'left'),
      style(0, 1, 'right'),
    ]),
    list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');
}

function relations(parts: readonly { type: string; path: string }[]): string {
  const each = parts.map(
    ({ type, path }, at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">${each.join('')}</Relationships>`;
}

/** Every part of a workbook, by path, but for its sheets and its shared strings. */
export function workbookFrame(sheetNames: readonly string[]): Record<string, string> {
  const parts = [
    ...sheetNames.map((_, at) => ({ type: 'worksheet', path: `worksheets/sheet${at + 1}.xml` })),
    ...['styles', 'sharedStrings'].map((type) => ({ type, path: `${type}.xml` })),
  ];
  const sheets = sheetNames.map(
    (name, at) => `<sheet name="${xmlText(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  return {
    '[Content_Types].xml': [
      `<Types xmlns="${OPEN_XML}/package/2006/content-types">`,
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
      '<Default Extension="xml" ContentType="application/xml"/>',
      `<Override PartName="/xl/workbook.xml" ContentType="${SPREADSHEET_TYPE}.sheet.main+xml"/>`,
      ...parts.map(
        ({ type, path }) =>
          `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET_TYPE}.${type}+xml"/>`,
      ),
      '</Types>',
    ].join(''),
    '_rels/.rels': relations([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook ${NAMESPACE} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations(parts),
    'xl/styles.xml': styleSheet(),
  };
}
