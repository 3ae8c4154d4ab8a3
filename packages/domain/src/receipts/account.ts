import { billNumber, type Bill } from '../bills/bill';
import type { CalendarDate, DateRange } from '../dates/calendar-date';
import type { OpeningBalance } from './opening-balance';
import { settledPaise, type Receipt } from './receipt';

/** `paise` is above zero where it adds to the party's debt. */
export type Posting = { id: string; date: CalendarDate; paise: number } & (
  { kind: 'opening' } | { kind: 'bill'; number: string } | { kind: 'receipt'; receipt: Receipt }
);

export type PostedBill = Pick<Bill, 'id' | 'billDate' | 'series' | 'serial' | 'totalPaise'>;

/** One party's rows. Cancelled bills and deleted receipts are not among them. */
export interface AccountRows {
  opening: OpeningBalance | null;
  bills: PostedBill[];
  receipts: Receipt[];
}

export type Due = Posting & { duePaise: number };

export interface Account {
  /** Oldest first, each with the balance after it. */
  postings: (Posting & { balance: bigint })[];
  /** What is still unpaid, oldest first. */
  dues: Due[];
  /** Below zero for an advance. */
  balance: bigint;
}

function orderKey(posting: Posting): string {
  const place = ['opening', 'bill', 'receipt'].indexOf(posting.kind);
  return `${posting.date} ${place} ${posting.kind === 'bill' ? posting.number : posting.id}`;
}

function postingsOf({ opening, bills, receipts }: AccountRows): Posting[] {
  const postings: Posting[] = [];
  if (opening && opening.balancePaise !== 0) {
    const { id, balanceDate: date, balancePaise: paise } = opening;
    postings.push({ kind: 'opening', id, date, paise });
  }
  for (const bill of bills) {
    const { id, billDate: date, totalPaise: paise } = bill;
    postings.push({ kind: 'bill', id, date, paise, number: billNumber(bill) });
  }
  for (const receipt of receipts) {
    const { id, receiptDate: date } = receipt;
    postings.push({ kind: 'receipt', id, date, paise: -settledPaise(receipt), receipt });
  }
  return postings.sort((one, other) => (orderKey(one) < orderKey(other) ? -1 : 1));
}

/** Receipts settle the oldest debts first. Nothing ties one to a bill, so any of them can change. */
function duesOf(postings: readonly Posting[]): Due[] {
  let credit = postings.reduce((sum, { paise }) => sum - BigInt(Math.min(paise, 0)), 0n);
  const dues: Due[] = [];
  for (const debt of postings.filter(({ paise }) => paise > 0)) {
    const paid = Math.min(debt.paise, Number(credit));
    credit -= BigInt(paid);
    if (paid < debt.paise) dues.push({ ...debt, duePaise: debt.paise - paid });
  }
  return dues;
}

export function settle(rows: AccountRows): Account {
  let balance = 0n;
  const postings = postingsOf(rows).map((posting) => {
    balance += BigInt(posting.paise);
    return { ...posting, balance };
  });
  return { postings, dues: duesOf(postings), balance };
}

interface Extract extends Pick<Account, 'postings' | 'balance'> {
  broughtForward: bigint;
}

export function accountWithin(account: Account, { from, to }: DateRange): Extract {
  const broughtForward = account.postings.filter(({ date }) => date < from).at(-1)?.balance ?? 0n;
  const postings = account.postings.filter(({ date }) => date >= from && date <= to);
  return { broughtForward, postings, balance: postings.at(-1)?.balance ?? broughtForward };
}
