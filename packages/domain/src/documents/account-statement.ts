import { formatDate } from '../dates/date-words';
import { accountWithin, type Account, type Posting } from '../receipts/account';
import { amount, type Column, type Printable } from './parts';
import { statement, type StatementHead } from './statement';

interface Entry extends Pick<Posting, 'date' | 'paise'> {
  particulars: string;
  note?: string | null;
}

function balanceText(paise: bigint): string {
  if (paise === 0n) return amount(paise);
  return paise > 0n ? `${amount(paise)} Dr` : `${amount(-paise)} Cr`;
}

const COLUMNS: Column<Entry & { balance: bigint }>[] = [
  { title: 'Date', kind: 'short', cell: ({ date }) => formatDate(date, 'en') },
  {
    title: 'Particulars',
    kind: 'text',
    cell: (row) => row.particulars,
    note: (row) => row.note ?? null,
  },
  { title: 'Debit (₹)', kind: 'figure', cell: ({ paise }) => (paise > 0 ? amount(paise) : '') },
  { title: 'Credit (₹)', kind: 'figure', cell: ({ paise }) => (paise < 0 ? amount(-paise) : '') },
  { title: 'Balance (₹)', kind: 'figure', cell: ({ balance }) => balanceText(balance) },
];

/** A receipt's parts stand apart, so that each can be matched with the bank's or the tax record. */
function entriesOf(posting: Posting): Entry[] {
  const { date, paise } = posting;
  if (posting.kind === 'opening') return [{ date, paise, particulars: 'Opening balance' }];
  if (posting.kind === 'bill') return [{ date, paise, particulars: `Bill ${posting.number}` }];
  const { amountPaise, tdsPaise, discountPaise, reference } = posting.receipt;
  return [
    { date, paise: -amountPaise, particulars: 'Received', note: reference },
    { date, paise: -tdsPaise, particulars: 'TDS deducted' },
    { date, paise: -discountPaise, particulars: 'Discount' },
  ].filter((entry) => entry.paise !== 0);
}

export function accountStatement(head: StatementHead, account: Account): Printable {
  const { broughtForward, postings, balance: closing } = accountWithin(account, head.period);
  const first = { date: head.period.from, paise: 0, particulars: 'Brought forward' };
  let balance = broughtForward;
  const rows = [first, ...postings.flatMap(entriesOf)].map((entry) => {
    balance += BigInt(entry.paise);
    return { ...entry, balance };
  });
  const [label, paise] = closing < 0n ? ['Paid in advance', -closing] : ['Balance due', closing];
  return statement('Statement of Account', head, {
    columns: COLUMNS,
    rows,
    remark: null,
    totals: [[label, `₹${amount(paise)}`]],
  });
}
