import { randomBytes, randomUUID } from 'node:crypto';
import { openBook } from '@dealbook/book/book';
import { createBookWorkbook } from '@dealbook/book/export/export-book';
import { dealsCsv, dealsWorkbook } from '@dealbook/book/export/export-deals';
import { countQueue } from '@dealbook/book/queue/pending-changes';
import { standingRows } from '@dealbook/book/store/standing-rows';
import { readProfile } from '@dealbook/book/workspace/profile';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { contactFields } from '@dealbook/domain/import/fields';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import { beforeAll, expect, it } from 'vitest';
import { writeSampleBook } from '../../dev/sample-book/sample-book';
import { openSqlite } from '../../dev/sqlite/sqlite-databases';
import { createMemorySyncClient } from '../../dev/stand-ins/memory-sync-client';
import { importFile, previewFile, unwatched } from '../support/imports';
import { manualClock } from '../support/manual-clock';
import { testBook } from '../support/test-book';

/** More than one page of an export. */
const SIZE = 1100;

const sample = {};

/** The 16 columns but for the first and the last. */
const withoutNumberAndCreator = (csv) =>
  csv.split('\r\n').map((line) => line.replace(/^[^,]*,|,[^,]*$/g, ''));

async function directoryOf(book) {
  return (await standingRows(book.db, contactsTable)).map((contact) =>
    contactFields.map((field) => [contact[field]].flat().sort()),
  );
}

beforeAll(async () => {
  const clock = manualClock();
  const client = createMemorySyncClient(clock);
  const site = {
    signIn: async () => ({ userId: randomUUID(), client }),
    openBook: (membership) =>
      openBook({ database: openSqlite(':memory:'), membership, clock, randomBytes }),
    serverUrl: 'https://dealbook.example',
    randomBytes,
  };
  await writeSampleBook(site, { size: SIZE, seed: 1 }, async (book) => {
    sample.CSV = (await dealsCsv(book, {}, unwatched)).content;
    sample.Excel = (await dealsWorkbook(book, {}, unwatched)).content;
    sample.whole = (await createBookWorkbook(book, client, unwatched)).content;
    sample.firmName = (await readProfile(book)).firmName;
    sample.directory = await directoryOf(book);
    sample.intoItself = await previewFile(book, 'deals', sample.CSV);
  });
}, 120_000);

it.each(['CSV', 'Excel'])(
  'carries the sample book into an empty workspace by %s',
  async (format) => {
    const book = await testBook();
    // The Broker column is the workspace's own firm.
    const profile = await readProfile(book);
    await book.write((writer) =>
      writer.update(profilesTable, profile, { firmName: sample.firmName }),
    );
    const plan = await importFile(book, 'deals', sample[format], { billed: 'all' });
    await book.sync();
    expect(plan).toMatchObject({ problems: [], questions: ['billed'], doubted: [] });
    expect(plan.added.length).toBe(SIZE);
    expect(await countQueue(book.db)).toEqual({ pending: 0, refused: 0 });
    const again = (await dealsCsv(book, {}, unwatched)).content;
    expect(withoutNumberAndCreator(again)).toEqual(withoutNumberAndCreator(sample.CSV));
  },
  60_000,
);

it('adds nothing to the book that a file came from', () => {
  expect(sample.intoItself).toMatchObject({ added: [], problems: [] });
});

it('finds the contacts and then their deals in the workbook of all data', async () => {
  const book = await testBook();
  await importFile(book, 'contacts', sample.whole);
  expect(await directoryOf(book)).toEqual(sample.directory);
  const plan = await previewFile(book, 'deals', sample.whole);
  expect([plan.added.length, plan.newParties]).toEqual([SIZE, []]);
}, 60_000);
