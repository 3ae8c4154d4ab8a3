import { readFileSync } from 'node:fs';
import { standingRows } from '@dealbook/book/store/standing-rows';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { expect, it } from 'vitest';
import { addContact } from '../support/entries';
import { importFile, previewFile } from '../support/imports';
import { testBook } from '../support/test-book';

const PARTIES = readFileSync('test/fixtures/party-list.csv');
const REGISTER = readFileSync('test/fixtures/sauda-register.csv');
const ANSWERS = { categories: ['buyer'], rateUnit: 'per_quintal', status: 'open', billed: 'none' };

const contactsOf = (book) => standingRows(book.db, contactsTable);

it('adds a Hindi party list once, and keeps a second number in the notes', async () => {
  const book = await testBook();
  const plan = await importFile(book, 'contacts', PARTIES, ANSWERS);
  expect(plan.problems).toMatchObject([{ line: 4, message: 'cell.roundedPhone' }]);
  expect(await importFile(book, 'contacts', PARTIES, ANSWERS)).toMatchObject({
    added: [],
    completed: [],
  });
  expect(await contactsOf(book)).toMatchObject([
    {
      name: 'Hari Patidar',
      firm: 'Kisan Krupa Agro',
      phone: '+919826011223',
      city: 'Dhar',
      categories: ['seller'],
    },
    {
      name: 'Annapurna Flour Mill',
      phone: '+919425033445',
      notes: '+91 98930 55667',
      categories: ['buyer'],
    },
  ]);
});

it.each([
  [
    'Name,Given Name,Family Name,Group Membership,Phone 1 - Type,Phone 1 - Value,Address 1 - City,Organization 1 - Name',
    'Hari Om Patidar,Hari,Patidar',
  ],
  [
    'First Name,Middle Name,Last Name,Labels,Phone 1 - Label,Phone 1 - Value,Address 1 - City,Organization Name',
    'Hari,Om,Patidar',
  ],
])('reads the Google Contacts headings %s', async (headings, names) => {
  const file = `${headings}\n${names},Sellers ::: * myContacts,Mobile,+91 98260 11223 ::: 07292 234567,Dhar ::: Indore,Kisan Agro`;
  expect((await previewFile(await testBook(), 'contacts', file)).added).toMatchObject([
    {
      contact: {
        name: 'Hari Om Patidar',
        firm: 'Kisan Agro',
        phone: '+919826011223',
        city: 'Dhar',
        categories: ['seller'],
      },
    },
  ]);
});

it('fills in the parties that a register made, which still knows its deals afterwards', async () => {
  const book = await testBook();
  await importFile(book, 'deals', REGISTER, ANSWERS);
  await importFile(book, 'contacts', PARTIES);
  const contacts = await contactsOf(book);
  expect(contacts).toHaveLength(4);
  expect(contacts.find(({ name }) => name === 'Hari Patidar')).toMatchObject({
    firm: 'Kisan Krupa Agro',
    phone: '+919826011223',
  });
  expect((await previewFile(book, 'deals', REGISTER, ANSWERS)).added).toEqual([]);
});

it("overwrites nothing, and keeps apart one man's two firms and namesakes in two cities", async () => {
  const book = await testBook();
  await addContact(book, 'Hari', { firm: 'Kisan Agro', phone: '+919826011223', city: 'Dhar' });
  const rows = [
    'Hari ji,Kisan Agro,9826011223,Indore',
    'Hari,Hari Oils,9826011223,Dhar',
    'Om,,,Katni',
    'Om,,,Akola',
    'OM,,,akola',
  ];
  await importFile(
    book,
    'contacts',
    ['Name,Firm,Mobile,City', ...rows, 'Total: 5,,,'].join('\n'),
    ANSWERS,
  );
  expect((await contactsOf(book)).map(({ name, firm, city }) => [name, firm, city]).sort()).toEqual(
    [
      ['Hari', 'Hari Oils', 'Dhar'],
      ['Hari', 'Kisan Agro', 'Dhar'],
      ['Om', null, 'Akola'],
      ['Om', null, 'Katni'],
    ],
  );
});
