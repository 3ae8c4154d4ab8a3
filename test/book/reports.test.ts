import { deleteDeal } from '@dealbook/book/deals/change-deal';
import { addDelivery } from '@dealbook/book/deliveries/change-delivery';
import { figureFromParams, figureToParams } from '@dealbook/book/reports/figure-filter';
import { figureLines } from '@dealbook/book/reports/figure-lines';
import { itemRates } from '@dealbook/book/reports/item-rates';
import { readReport } from '@dealbook/book/reports/report';
import { tallyDeals } from '@dealbook/book/reports/tallies';
import { findRow } from '@dealbook/book/store/read-rows';
import { dealBrokerage } from '@dealbook/domain/brokerage/brokerage';
import { brokerageBases } from '@dealbook/domain/brokerage/brokerage-rate';
import { financialYear } from '@dealbook/domain/dates/calendar-date';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { partySlots } from '@dealbook/domain/deals/parties';
import { dealStatuses } from '@dealbook/domain/deals/status';
import { isCounted, quantityUnits, rateUnits } from '@dealbook/domain/deals/units';
import { tradedGoods } from '@dealbook/domain/deliveries/goods';
import { LACKING, sumTallies } from '@dealbook/domain/reports/tally';
import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addContact, addDeal, addParties } from '../support/entries';
import { testBook } from '../support/test-book';
import { truck } from '../support/trucks';

const YEAR = financialYear('2027-01-07');

const upTo = (max) => fc.integer({ min: 1, max });
const anyRate = fc.option(
  fc.record({ basis: fc.constantFrom(...brokerageBases), rateMilli: fc.nat(99_999) }),
);
const anyTrade = fc.record({
  fields: fc.record({
    dealDate: fc.constantFrom('2026-03-31', '2026-04-01', '2026-12-31', '2027-01-01'),
    item: fc.constantFrom('Chana', 'chana', 'Cotton'),
    quantityMilli: upTo(5000).map((count) => count * 1000),
    quantityUnit: fc.constantFrom(...quantityUnits),
    unitWeightGrams: fc.option(upTo(200_000)),
    ratePaise: upTo(9_999_999),
    rateUnit: fc.constantFrom(...rateUnits),
    status: fc.constantFrom(...dealStatuses),
    brokerage: fc.record({ seller: anyRate, buyer: anyRate }),
  }),
  loads: fc.array(fc.tuple(upTo(3000), fc.option(upTo(40_000_000))), { maxLength: 3 }),
  firstParty: fc.nat(2),
  direct: fc.boolean(),
  deleted: fc.nat(7).map((n) => n === 7),
});

async function record(book, contacts, { fields, loads, firstParty, direct, deleted }) {
  const { quantityUnit } = fields;
  const parties = partySlots(book.membership.workspace.ownerRole).map(
    ({ field, required }, index) => [
      field,
      direct && !required ? null : contacts[(firstParty + index) % 3],
    ],
  );
  const unitWeightGrams = isCounted(quantityUnit) ? fields.unitWeightGrams : null;
  const id = await addDeal(book, { ...fields, ...Object.fromEntries(parties), unitWeightGrams });
  const trucks = loads.map(([count, netWeightGrams]) =>
    truck(count, { quantityUnit, netWeightGrams }),
  );
  for (const each of trucks) await addDelivery(book, id, each);
  if (deleted) await deleteDeal(book, await findRow(book.db, dealsTable, id));
  return { ...(await findRow(book.db, dealsTable, id)), trucks };
}

/** What the screen of one deal shows. */
function tallyOf(deal, ownerRole) {
  const { valuePaise } = tradedGoods(deal, deal.trucks);
  const amounts = dealBrokerage(deal, deal.trucks, ownerRole).map(({ amount }) => amount);
  return {
    deals: 1,
    value: BigInt(valuePaise ?? 0),
    unvalued: Number(valuePaise === null),
    brokerage: amounts.filter(Number.isInteger).reduce((sum, paise) => sum + BigInt(paise), 0n),
    unrated: Number(!amounts.every(Number.isInteger)),
  };
}

/** Every figure of a report, each with the filter that it opens. */
function figuresOf({ total, timeline, items, parties }) {
  return [
    [total, YEAR],
    ...timeline.parts.map((part) => [part, part.period]),
    ...items.map((row) => [row, { ...YEAR, item: row.item }]),
    ...parties.map((row) => [row, { ...YEAR, side: row.side, contactId: row.partyId }]),
  ];
}

async function listed(book, filter) {
  return (await figureLines(book, figureFromParams(figureToParams(filter)), null)).rows;
}

async function expectAgreement(book, figure, filter) {
  expect(figure).toMatchObject(await tallyDeals(book, filter));
  const lines = await listed(book, filter);
  expect(lines).toHaveLength(figure.deals);
  for (const [measure, only] of Object.entries(LACKING)) {
    expect(lines.reduce((sum, line) => sum + BigInt(line[measure] ?? 0), 0n)).toBe(figure[measure]);
    expect(await listed(book, { ...filter, only })).toHaveLength(figure[only]);
  }
}

async function checkReport(ownerRole, trades) {
  const book = await testBook({ ownerRole });
  const contacts = await Promise.all(['A', 'B', 'C'].map((name) => addContact(book, name)));
  const deals = await Promise.all(trades.map((trade) => record(book, contacts, trade)));
  const standing = deals.filter(
    (deal) => !deal.deleted && deal.status !== 'cancelled' && deal.dealDate >= YEAR.from,
  );

  const report = await readReport(book, YEAR);
  expect(report.total).toEqual(sumTallies(standing.map((deal) => tallyOf(deal, ownerRole))));
  expect(sumTallies(report.timeline.parts)).toEqual(report.total);
  expect(sumTallies(report.items)).toEqual(report.total);
  expect(sumTallies(report.parties).brokerage).toBe(report.total.brokerage);
  for (const [figure, filter] of figuresOf(report)) {
    if (figure.deals > 0) await expectAgreement(book, figure, filter);
  }
}

it.each(tradeRoles)("agrees to the paisa with the deals behind a %s's figures", (ownerRole) => {
  const anyTrades = fc.array(anyTrade, { minLength: 5, maxLength: 20 });
  return fc.assert(
    fc.asyncProperty(anyTrades, (trades) => checkReport(ownerRole, trades)),
    { numRuns: 15 },
  );
});

it('adds values beyond what a float can hold', async () => {
  const book = await testBook();
  const huge = {
    ...(await addParties(book)),
    quantityMilli: 999_000,
    ratePaise: 999_999_999_999,
    rateUnit: 'per_bag',
  };
  for (let count = 0; count < 11; count++) await addDeal(book, huge);
  expect((await tallyDeals(book, YEAR)).value).toBe(11n * 999n * 999_999_999_999n);
});

it("keeps an item's units apart, and puts its rates in one unit", async () => {
  const book = await testBook();
  const parties = await addParties(book);
  const loose = { quantityMilli: 10_000, quantityUnit: 'tonne', unitWeightGrams: null };
  await addDeal(book, {
    ...parties,
    ...loose,
    item: 'CHANA',
    dealDate: '2027-01-05',
    ratePaise: 57_000_00,
    rateUnit: 'per_tonne',
  });
  await addDeal(book, parties);
  await addDeal(book, { ...parties, ratePaise: 595_000 });
  await addDeal(book, { ...parties, ratePaise: 1, status: 'cancelled' });
  const quantities = [
    { quantityMilli: 10_000n, quantityUnit: 'tonne' },
    { quantityMilli: 1_000_000n, quantityUnit: 'bag' },
  ];
  expect((await readReport(book, YEAR)).items).toMatchObject([{ item: 'Chana', quantities }]);
  expect(await itemRates(book, YEAR, 'Chana')).toMatchObject({
    rateUnit: 'per_quintal',
    days: [{ rate: 570_000n }, { rate: 590_000n, deals: 2 }],
  });
});
