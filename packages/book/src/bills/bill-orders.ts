import {
  draftFingerprint,
  draftOrder,
  MAX_BILL_LINES,
  type BillChoices,
  type Draft,
} from '@dealbook/domain/bills/draft';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { getOrderSize, type BillOrder } from '@dealbook/domain/wire/bills';
import type { Book } from '../book';
import { readRows } from '../store/read-rows';
import { readProfile } from '../workspace/profile';
import { readTrade } from './current-lines';
import {
  listUnbilledSides,
  type BillScope,
  type UnbilledParty,
  type UnbilledSide,
} from './unbilled';

/** A bill before its lines are read. */
interface PlannedBill {
  partyId: string;
  dealIds: string[];
  brokeragePaise: bigint;
}

function sumBrokerage(sides: readonly UnbilledSide[]): bigint {
  return sides.reduce((sum, { paise }) => sum + BigInt(paise ?? 0), 0n);
}

/** Splits each party's unbilled deals into bills. Omits a party whose total is no longer `paise`. */
export async function planBills(
  book: Book,
  parties: readonly UnbilledParty[],
  scope: BillScope,
): Promise<PlannedBill[]> {
  const sidesByParty = new Map<string, UnbilledSide[]>(parties.map(({ partyId }) => [partyId, []]));
  for (const side of await listUnbilledSides(book, scope)) {
    if (side.paise !== null) sidesByParty.get(side.partyId)?.push(side);
  }
  const bills: PlannedBill[] = [];
  for (const { partyId, paise } of parties) {
    const sides = sidesByParty.get(partyId) ?? [];
    if (sumBrokerage(sides) !== paise) continue;
    for (let start = 0; start < sides.length; start += MAX_BILL_LINES) {
      const billSides = sides.slice(start, start + MAX_BILL_LINES);
      const dealIds = billSides.map(({ dealId }) => dealId);
      bills.push({ partyId, dealIds, brokeragePaise: sumBrokerage(billSides) });
    }
  }
  return bills;
}

/** Removes and returns the first bills of `queue` that fit in `maxSize`, and at least one. */
export function dequeueBatch(queue: PlannedBill[], maxSize: number): PlannedBill[] {
  let size = 0;
  let billCount = 0;
  for (const bill of queue) {
    size += getOrderSize(bill);
    if (billCount > 0 && size > maxSize) break;
    billCount += 1;
  }
  return queue.splice(0, billCount);
}

export function createOrder(book: Book, draft: Draft, choices: BillChoices): BillOrder {
  return {
    ...choices,
    id: book.newId(),
    partyId: draft.head.partyId,
    dealIds: draft.lines.map(({ dealId }) => dealId),
    fingerprint: draftFingerprint(draft),
  };
}

/** Omits a bill whose brokerage a pull has changed since it was planned. */
export async function createOrders(
  book: Book,
  bills: readonly PlannedBill[],
  choices: BillChoices,
): Promise<BillOrder[]> {
  const partyIds = bills.map(({ partyId }) => partyId);
  const dealIds = bills.flatMap((bill) => bill.dealIds);
  const source = {
    profile: await readProfile(book),
    parties: await readRows(book.db, contactsTable, partyIds),
    trade: await readTrade(book, dealIds),
  };
  return bills.flatMap((bill) => {
    const draft = draftOrder(source, { ...choices, ...bill });
    const isUnchanged = draft && BigInt(draft.head.brokeragePaise) === bill.brokeragePaise;
    return isUnchanged ? createOrder(book, draft, choices) : [];
  });
}
