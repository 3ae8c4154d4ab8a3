import { readFileSync } from 'node:fs';
import { unbilledParties } from '@dealbook/book/bills/unbilled';
import { setDefaultRates } from '@dealbook/book/brokerage/present-rates';
import { listDeals } from '@dealbook/book/deals/list-deals';
import { editDeal } from '@dealbook/book/entry/save-deal';
import { commitImport } from '@dealbook/book/import/commit-import';
import { countQueue } from '@dealbook/book/queue/pending-changes';
import { readProfile } from '@dealbook/book/workspace/profile';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TERMS } from '../support/billing';
import { addContact } from '../support/entries';
import { importFile, previewFile, unwatched } from '../support/imports';
import { testBook } from '../support/test-book';
import { USUAL_BROKERAGE } from '../support/trucks';

const REGISTER = readFileSync('test/fixtures/sauda-register.csv');
const ANSWERS = { rateUnit: 'per_quintal', status: 'confirmed', billed: 'none' };

const register = (...rows) => ['Date,Seller,Buyer,Item,Bags,Rate/Bag,Status', ...rows].join('\n');
const row = (seller = 'Kisan Agro', buyer = 'Om Mill') =>
  `6/1/27,"${seller}","${buyer}",Wheat,10,1300,Open`;
const dealsOf = async (book) => (await listDeals(book, {})).deals.reverse();

it('adds a register with its parties and old numbers, and nothing waits to be sent', async () => {
  const book = await testBook();
  const plan = await importFile(book, 'deals', REGISTER, ANSWERS);
  await book.sync();

  expect(plan.problems).toEqual([
    { line: 7, field: 'date', value: '30/02/2025', message: 'cell.date' },
  ]);
  expect(plan.doubted.map(({ line }) => line)).toEqual([8]);
  expect(plan.newParties.map(({ contact }) => [contact.name, ...contact.categories])).toEqual([
    ['Kisan Krupa Agro', 'seller'],
    ['Annapurna Flour Mill', 'buyer', 'seller'],
    ['Bansal Dal Mill, Katni', 'buyer'],
    ['Vindhya Grains', 'buyer'],
  ]);
  expect(
    (await dealsOf(book)).map((deal) => [
      deal.dealNo,
      deal.reference,
      deal.parties.seller.name,
      deal.needsSending,
    ]),
  ).toEqual([
    [1, 'A-101', 'Kisan Krupa Agro', false],
    [2, 'A-102', 'Kisan Krupa Agro', false],
    [3, 'A-103', 'Kisan Krupa Agro', false],
    [4, 'A-105', 'Annapurna Flour Mill', false],
  ]);
});

it('takes identical rows for as many deals, and adds only those that the book lacks', async () => {
  const book = await testBook();
  const counts = async (...rows) => {
    const { added, known, newParties } = await importFile(
      book,
      'deals',
      register(...rows),
      ANSWERS,
    );
    return [added.length, known.length, newParties.length];
  };
  expect(await counts(row(), row())).toEqual([2, 0, 2]);
  expect(await counts(row(), row())).toEqual([0, 2, 0]);
  expect(await counts(row(), row(), row('KISAN  AGRO'))).toEqual([1, 2, 0]);
});

it('knows an imported deal by its old number after its rate was corrected', async () => {
  const book = await testBook();
  await importFile(book, 'deals', REGISTER, ANSWERS);
  const [deal] = await dealsOf(book);
  await editDeal(book, deal, { ...deal, ratePaise: 265_000 });
  expect((await previewFile(book, 'deals', REGISTER, ANSWERS)).added).toEqual([]);
});

it('finds an imported deal by an old number in Devanagari digits', async () => {
  const book = await testBook();
  await importFile(book, 'deals', `Sauda No,${register(`४७१,${row()}`)}`, ANSWERS);
  expect((await listDeals(book, { search: '४७१' })).deals).toHaveLength(1);
});

it('writes nothing while a question is open, or when the import stops halfway', async () => {
  const book = await testBook();
  await expect(
    commitImport(book, await previewFile(book, 'deals', REGISTER), unwatched),
  ).rejects.toThrow('not answered');
  const plan = await previewFile(book, 'deals', register(...Array(600).fill(row())), ANSWERS);
  const stopping = async (done) => {
    if (done > 0.6) throw new Error('stopped');
  };
  await expect(commitImport(book, plan, stopping)).rejects.toThrow('stopped');
  expect(await dealsOf(book)).toEqual([]);
  expect(await countQueue(book.db)).toEqual({ pending: 0, refused: 0 });
});

it("gives each side its party's present brokerage, or else the usual one", async () => {
  const book = await testBook();
  const own = { basis: 'percent', rateMilli: 500 };
  await setDefaultRates(book, await readProfile(book), USUAL_BROKERAGE);
  await addContact(book, 'Hari', { firm: 'Kisan Agro', brokerage: { seller: own, buyer: null } });
  await importFile(book, 'deals', register(row()), ANSWERS);
  expect((await dealsOf(book))[0].brokerage).toEqual({ seller: own, buyer: USUAL_BROKERAGE.buyer });
});

it('asks whether the brokerage was billed, even before any rate is set', async () => {
  const plan = await previewFile(await testBook(), 'deals', register(row()));
  expect(plan.questions).toEqual(['billed']);
});

it("does not ask about the brokerage of a seller's direct deals", async () => {
  const plan = await previewFile(await testBook({ ownerRole: 'seller' }), 'deals', register(row()));
  expect(plan).toMatchObject({ added: [{ line: 2 }], questions: [] });
});

it.each([
  { billed: 'none', expectedCounts: [2, 2] },
  { billed: { through: '2027-01-06' }, expectedCounts: [1, 1] },
  { billed: 'all', expectedCounts: [] },
])(
  'lists only unbilled deals in To bill when billed is $billed',
  async ({ billed, expectedCounts }) => {
    const book = await testBook();
    await setDefaultRates(book, await readProfile(book), USUAL_BROKERAGE);
    await importFile(book, 'deals', register(row(), row().replace('6/1', '7/1')), { billed });
    const parties = await unbilledParties(book, TERMS);
    expect(parties.map(({ deals, unpriced }) => deals + unpriced)).toEqual(expectedCounts);
  },
);

it("does not give today's rates to a deal that was already billed", async () => {
  const book = await testBook();
  await setDefaultRates(book, await readProfile(book), USUAL_BROKERAGE);
  await importFile(book, 'deals', register(row()), { billed: 'all' });
  expect((await dealsOf(book))[0].brokerage).toEqual({ seller: null, buyer: null });
});

it('does not choose between namesakes in two cities unless the file names the city', async () => {
  const book = await testBook();
  await addContact(book, 'Om Mill', { city: 'Katni' });
  const id = await addContact(book, 'Om Mill', { city: 'Akola' });
  const plan = await previewFile(
    book,
    'deals',
    register(row(), row('Kisan Agro', 'Om Mill, Akola'), row('Jai Agro', 'jai agro')),
  );
  expect(plan.problems.map(({ line, message }) => [line, message])).toEqual([
    [2, 'cell.namesakes'],
    [4, 'party.repeated'],
  ]);
  expect(plan.added.map(({ parties }) => parties.buyer.id)).toEqual([id]);
  expect(plan.newParties).toHaveLength(1);
});

it('reports a row that a bare comma has split, and passes over repeated headings and rules', async () => {
  const headings = 'Date,Seller,Buyer,Item,Bags,Rate/Bag';
  const file = [
    headings,
    '6/1/27,A,B,Wheat,10,1,300',
    '-----,-----',
    headings,
    '6/1/27,Total Agro,B,Wheat,10,1300',
  ];
  const plan = await previewFile(await testBook(), 'deals', file.join('\n'));
  expect(plan.problems).toMatchObject([{ line: 2, message: 'cell.extra' }]);
  expect(plan.added).toMatchObject([{ line: 5 }]);
});

it('refuses the row after the 50,000th', async () => {
  const file = register(row()) + '\nx'.repeat(50_000);
  await expect(previewFile(await testBook(), 'deals', file)).rejects.toMatchObject({
    fault: 'tooManyRows',
  });
});

it.each(['broker', 'seller', 'buyer'])(
  "lets through nothing that the server refuses, in a %s's book",
  async (ownerRole) => {
    const cell = (...usual) =>
      fc.oneof(
        { weight: 15, arbitrary: fc.constantFrom(...usual) },
        {
          weight: 1,
          arbitrary: fc
            .string({ unit: 'grapheme', maxLength: 70 })
            .filter((text) => !/[\0\ufffd]/.test(text)),
        },
      );
    const party = cell('Om Mill', 'OM MILL', 'Kisan Agro', 'श्री राम', 'Jai & Co', '');
    const cells = fc.tuple(
      cell('6/1/27', '6/2/27', '7/2/27', '1/1/1970'),
      party,
      party,
      party,
      cell('Chana', '=1+1'),
      cell('500', '25.35 MT', '1000000', '2 trucks', '2.5'),
      cell('50', '', '100000'),
      cell('5850', '0.01', '9999999999'),
      cell('kg', 'bag', ''),
    );
    const rows = fc
      .sample(cells, 600)
      .map((row) => row.map((text) => `"${text.replaceAll('"', '""')}"`).join());
    const file = ['Date,Seller,Buyer,Broker,Item,Bags,Bag Kg,Rate,Unit', ...rows].join('\n');
    const book = await testBook({ ownerRole });
    const plan = await importFile(book, 'deals', file, ANSWERS);
    await book.sync();

    expect(plan.added.length).toBeGreaterThan(50);
    expect(plan.added.length + plan.problems.length).toBe(600);
    expect(await countQueue(book.db)).toEqual({ pending: 0, refused: 0 });
    expect((await previewFile(book, 'deals', file, ANSWERS)).added).toEqual([]);
  },
);
