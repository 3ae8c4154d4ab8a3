import { issueAll } from '@dealbook/book/bills/issue-bills';
import { unbilledParties } from '@dealbook/book/bills/unbilled';
import type { Link } from '@dealbook/book/sync/link';
import { syncOnce } from '@dealbook/book/sync/sync-once';
import { addDays, type CalendarDate } from '@dealbook/domain/dates/calendar-date';
import { receiptsTable, type NewReceipt } from '@dealbook/domain/receipts/receipt';
import { monthOf } from '@dealbook/domain/reports/period';
import type { Chance } from '../chance';

/** Two rounds of bills: nearly all of the first are paid, and half of the second. */
const ROUNDS = [
  { daysAgo: 140, paid: 0.9 },
  { daysAgo: 25, paid: 0.55 },
];

/** Large parties deduct 2% TDS, and small ones round the bill down to a hundred rupees. */
function receiptFor(
  partyId: string,
  paise: number,
  billDate: CalendarDate,
  chance: Chance,
): NewReceipt {
  const isLarge = paise > 2_000_000;
  const tdsPaise = isLarge ? Math.round(paise / 5000) * 100 : 0;
  const discountPaise = isLarge ? 0 : paise % 10_000;
  return {
    partyId,
    receiptDate: addDays(billDate, chance.between(4, 24)),
    amountPaise: paise - tdsPaise - discountPaise,
    tdsPaise,
    discountPaise,
    reference: `${chance.pick(['NEFT', 'Cheque', 'UPI'])} ${chance.between(100_000, 999_999)}`,
  };
}

/** Each round is issued on the first of a month, for the delivered deals not yet billed. */
export async function billAndCollect(owner: Link, chance: Chance): Promise<void> {
  const { book } = owner;
  const syncNow = (): Promise<void> => syncOnce(owner);
  let from = monthOf(addDays(book.today(), -365)).from;
  for (const { daysAgo, paid } of ROUNDS) {
    const billDate = monthOf(addDays(book.today(), -daysAgo)).from;
    const period = { from, to: addDays(billDate, -1) };
    const terms = {
      period,
      billDate,
      withUndelivered: false,
      gstRate: 18,
      placeOfSupply: null,
    } as const;
    const parties = (await unbilledParties(book, terms)).filter(({ paise }) => paise > 0);
    await issueAll({ ...owner, syncNow }, parties, terms, () => undefined);

    const receipts = parties
      .filter(() => chance.happens(paid))
      .map(({ partyId, paise }) => receiptFor(partyId, Number(paise), billDate, chance));
    await book.write((writer) => writer.createAll(receiptsTable, receipts));
    from = billDate;
  }
  await syncNow();
}
