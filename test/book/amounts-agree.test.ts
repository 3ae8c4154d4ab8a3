import { issueAll } from '@dealbook/book/bills/issue-bills';
import { listBills } from '@dealbook/book/bills/read-bills';
import { totalUnbilled, unbilledParties } from '@dealbook/book/bills/unbilled';
import { findContact } from '@dealbook/book/contacts/find-contacts';
import { addDelivery } from '@dealbook/book/deliveries/change-delivery';
import {
  createAccountStatement,
  createDealsStatement,
} from '@dealbook/book/documents/create-documents';
import { readAccount } from '@dealbook/book/receipts/accounts';
import { saveReceipt } from '@dealbook/book/receipts/change-account';
import { tallyDeals } from '@dealbook/book/reports/tallies';
import { dealBrokerage } from '@dealbook/domain/brokerage/brokerage';
import { brokerageBases } from '@dealbook/domain/brokerage/brokerage-rate';
import { dealStatuses } from '@dealbook/domain/deals/status';
import { rateUnits } from '@dealbook/domain/deals/units';
import { formatAmount } from '@dealbook/domain/documents/parts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  billingOf,
  editProfile,
  printedText,
  receiptOf,
  REGISTERED,
  TERMS,
} from '../support/billing';
import { addContact, addDeal, chanaDeal } from '../support/entries';
import { testBook } from '../support/test-book';
import { truck } from '../support/trucks';

const upTo = (max) => fc.integer({ min: 1, max });
const rate = fc.option(
  fc.record({ basis: fc.constantFrom(...brokerageBases), rateMilli: fc.nat(20_000) }),
);
const trade = fc.record({
  parties: fc.shuffledSubarray([0, 1, 2], { minLength: 2 }),
  quantityMilli: upTo(5000).map((bags) => bags * 1000),
  unitWeightGrams: fc.option(upTo(200_000)),
  ratePaise: upTo(6_000_000),
  rateUnit: fc.constantFrom(...rateUnits),
  status: fc.constantFrom(...dealStatuses),
  brokerage: fc.record({ seller: rate, buyer: rate }),
  loads: fc.array(
    fc
      .tuple(upTo(900), fc.option(upTo(4e7)))
      .map(([bags, netWeightGrams]) => truck(bags, { netWeightGrams })),
    { maxLength: 3 },
  ),
});

const sum = (amounts) => amounts.reduce((total, paise) => total + paise, 0);

/** Returns each side that has an amount, as its deal shows it. */
async function record(book, trades) {
  const ids = await Promise.all(['A', 'B', 'C'].map((name) => addContact(book, name)));
  const sides = [];
  for (const { parties, loads, ...fields } of trades) {
    const deal = chanaDeal({ ...fields, sellerId: ids[parties[0]], buyerId: ids[parties[1]] });
    const dealId = await addDeal(book, deal);
    for (const load of loads) await addDelivery(book, dealId, load);
    sides.push(...dealBrokerage(deal, loads, 'broker'));
  }
  return sides.filter((side) => side.amount > 0);
}

async function expectPapersAgree(book, bill, owed, paid) {
  const party = await findContact(book, bill.partyId);
  const printed = async (statement) =>
    printedText((await statement(book, party, TERMS.period)).html);
  expect(bill.brokeragePaise).toBe(owed);
  expect(await printed(createDealsStatement)).toContain(`Brokerage ₹${formatAmount(owed)} `);

  await saveReceipt(book, party.id, null, receiptOf(paid, { tdsPaise: 7 }));
  const left = owed + sum(bill.taxes.map(({ paise }) => paise)) - paid - 7;
  const { dues } = await readAccount(book, party.id);
  expect(sum(dues.map(({ duePaise }) => duePaise))).toBe(Math.max(left, 0));
  expect(await printed(createAccountStatement)).toContain(
    `${left < 0 ? 'Paid in advance' : 'Balance due'} ₹${formatAmount(Math.abs(left))} `,
  );
}

test('deal, report, bill and statement agree to the paisa', async () => {
  const trades = fc.array(trade, { minLength: 1, maxLength: 12 });
  const agreement = fc.asyncProperty(trades, upTo(2_000_000), async (made, paid) => {
    const book = await testBook();
    await editProfile(book, REGISTERED);
    const sides = await record(book, made);
    const earned = BigInt(sum(sides.map((side) => side.amount)));
    const unbilled = (await unbilledParties(book, TERMS)).filter(({ deals }) => deals > 0);
    expect((await tallyDeals(book, TERMS.period)).brokerage).toBe(earned);
    expect(totalUnbilled(unbilled)).toBe(earned);

    await issueAll(billingOf(book), unbilled, TERMS, () => undefined);
    expect(totalUnbilled(await unbilledParties(book, TERMS))).toBe(0n);
    for (const { bill } of (await listBills(book, null)).rows) {
      const own = sides.filter(({ partyId }) => partyId === bill.partyId);
      await expectPapersAgree(book, bill, sum(own.map((side) => side.amount)), paid);
    }
  });
  await fc.assert(agreement, { numRuns: 30 });
});
