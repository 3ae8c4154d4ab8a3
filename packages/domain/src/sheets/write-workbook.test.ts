import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { writeWorkbook } from './write-workbook';

it('freezes the headings and writes no formula', async () => {
  const table = { name: 'Deals', headings: [{ title: 'Item', kind: 'text' }], rows: [['=1+1']] };
  const sheet = strFromU8(
    unzipSync(await writeWorkbook([table], async () => {}))['xl/worksheets/sheet1.xml'],
  );
  expect(sheet).toMatch(/<pane [^>]*ySplit="1"[^>]*state="frozen"/);
  expect(sheet).not.toContain('<f>');
});
