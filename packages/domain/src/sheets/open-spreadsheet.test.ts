import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { openSpreadsheet } from './open-spreadsheet';
import { writeCsv } from './write-csv';
import { writeWorkbook } from './write-workbook';

const unwatched = async () => {};

async function read(content, progress = unwatched) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const countHeadings = (cells) => cells.filter((cell) => /^(item|rate)$/.test(cell)).length;
  const { sheets } = await openSpreadsheet(
    { size: bytes.length, bytes: async () => bytes },
    countHeadings,
    progress,
  );
  return sheets[0].read(progress);
}

const cellsOf = async (content) => (await read(content)).map(({ cells }) => cells);

function table(rows) {
  return {
    name: 'Sheet',
    headings: ['item', 'rate'].map((title) => ({ title, kind: 'text' })),
    rows,
  };
}

function workbook(rows, { settings = '', strings = '', merged = '' } = {}) {
  const parts = {
    'xl/workbook.xml': `<workbook>${settings}<sheets><sheet name="Old" state="hidden" r:id="h"/><sheet name="A" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Target="/xl/a.xml"/>
      <Relationship Type="x/styles" Target="styles.xml"/><Relationship Type="x/sharedStrings" Target="s.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[$-4009]d\\-mmm\\-yy;@"/>
      <numFmt numFmtId="165" formatCode="0 &quot;days&quot;;[Red]0"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`,
    'xl/s.xml': `<sst>${strings}</sst>`,
    'xl/a.xml': `<worksheet><sheetData>${rows}</sheetData>${merged}</worksheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

/** Rewrites the size that the archive lists for its sheet. */
function declaring(size, zip) {
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

describe.each([
  ['CSV', (sheet) => writeCsv(sheet, unwatched)],
  ['a workbook', (sheet) => writeWorkbook([sheet], unwatched)],
])('%s', (_, write) => {
  it('gives back any text that was written to it', async () => {
    const pieces = fc.constantFrom(...'a7,;"\'=+-@&<> \n\tश्री', '🌾', '_x0041_', '&amp;', '\x1b');
    const cell = fc.string({ unit: pieces }).map((text) => text.trim() || 'x');
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(cell, cell)), async (rows) => {
        expect(await cellsOf(await write(table(rows)))).toEqual([['item', 'rate'], ...rows]);
      }),
    );
  });

  it('is read in many slices when it is long, and loses no row between them', async () => {
    const rows = Array.from({ length: 9000 }, (_, at) => [`तुअर "${at}",\nदाल`, String(at ** 3)]);
    let slices = 0;
    const sheet = await read(await write(table(rows)), async () => void slices++);
    expect(sheet.slice(1)).toEqual(rows.map((cells, at) => ({ line: at + 2, cells })));
    expect(slices).toBeGreaterThan(4);
  });
});

it.each([';', '\t', '|'])('finds the separator %j under a title full of commas', async (mark) => {
  const rows = await read(
    `Ram, Shyam, and Co\r\rAPMC, Unjha\nitem${mark}rate\r\nJeera${mark}1,20,000`,
  );
  expect(rows.at(-1)).toEqual({ line: 5, cells: ['Jeera', '1,20,000'] });
});

it("reads Excel's dates, numbers, formulas, errors and rich text", async () => {
  const cells = [
    ['<c r="B7" s="1"><v>46117</v></c>', '2026-04-05'],
    ['<c s="2"><v>46117.9</v></c>', '2026-04-05'],
    ['<c s="3"><v>15</v></c>', '15'],
    ['<c><v>5850.1499999999996</v></c>', '5850.15'],
    ['<c><v>9.1987654321E+11</v></c>', '919876543210'],
    ['<c><f>A1*2</f><v>12</v></c>', '12'],
    ['<c><f>A1*2</f><v/></c>', '#N/A'],
    ['<c t="e"><v>#DIV/0!</v></c>', '#DIV/0!'],
    ['<c t="s"><v>0</v></c>', 'Om & Sons'],
    ['<x:c t="inlineStr"><x:is><x:t>&#2330;&#x928;&#2366; &#127806;</x:t></x:is></x:c>', 'चना 🌾'],
  ];
  const strings = '<si><r><t>Om </t></r><r><t>&amp; Sons</t></r><rPh><t>om</t></rPh></si>';
  const rows = await read(
    workbook(`<row r="7">${cells.map(([xml]) => xml).join('')}</row>`, { strings }),
  );
  expect(rows).toEqual([{ line: 7, cells: ['', ...cells.map(([, text]) => text)] }]);
});

it('counts days from 1904 where the workbook says so', async () => {
  const settings = '<workbookPr date1904="1"/>';
  expect(await cellsOf(workbook('<row><c s="1"><v>44655</v></c></row>', { settings }))).toEqual([
    ['2026-04-05'],
  ]);
});

it('gives a merged cell to each row that it spans, and to no other', async () => {
  const rows =
    '<row r="1"><c><v>9</v></c></row>' +
    [3, 4].map((line) => `<row r="${line}"><c r="B${line}"><v>1</v></c></row>`).join('');
  const merged = '<mergeCells><mergeCell ref="A1:A3"/></mergeCells>';
  expect(await cellsOf(workbook(rows, { merged }))).toEqual([['9'], ['9', '1'], ['', '1']]);
});

const ROW = '<row><c><v>1</v></c></row>';

it.each([
  ['notUtf8', Buffer.from('\ufeffitem,rate', 'utf16le')],
  ['notUtf8', Buffer.from('item\nCafé', 'latin1')],
  ['oldExcel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['notASheet', '%PDF-1.7'],
  ['notASheet', '<html><table>'],
  ['notASheet', zipSync({ 'word/document.xml': strToU8('<w/>') })],
  ['damaged', workbook(ROW).subarray(0, 400)],
  ['damaged', declaring(9000, workbook(ROW))],
  ['unpacksLarge', zipSync({ 'xl/workbook.xml': new Uint8Array(2 ** 27 + 1) })],
  ['unpacksLarge', declaring(100, workbook(ROW.repeat(1000)))],
  ['tooManyRows', 'a\n'.repeat(60_000)],
  ['tooManyRows', workbook(ROW.repeat(60_000))],
])('refuses a file as %s (%#)', async (fault, content) => {
  await expect(read(content)).rejects.toMatchObject({ fault });
});

it('names the line of a quote that is never closed', async () => {
  await expect(read('item,rate\nChana,1\n"Toor,2\nWheat,3')).rejects.toMatchObject({
    fault: 'quotes',
    line: 3,
  });
});

it('refuses more than 20 MB without loading it', async () => {
  const file = { size: 20 * 1024 * 1024 + 1, bytes: () => expect.unreachable() };
  await expect(openSpreadsheet(file, () => 0, unwatched)).rejects.toMatchObject({
    fault: 'tooLarge',
  });
});
