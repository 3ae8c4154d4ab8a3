import { accountWithin, type Account, type Posting } from '../receipts/account';
import type { Language } from '../text/language';
import { LABELS } from './labels';
import { formatDocumentDate } from './locale';
import { formatAmount, type Printable } from './parts';
import { buildStatement, type StatementHeader } from './statement';
import type { Column } from './table';

interface Entry extends Pick<Posting, 'date' | 'paise'> {
  particulars: string;
  note?: string | null;
}

function formatBalance(paise: bigint, language: Language): string {
  if (paise > 0n) return `${formatAmount(paise)} ${LABELS.debit[language]}`;
  if (paise < 0n) return `${formatAmount(-paise)} ${LABELS.credit[language]}`;
  return formatAmount(paise);
}

const COLUMNS: Column<Entry & { balance: bigint }>[] = [
  {
    title: 'date',
    kind: 'short',
    formatCell: ({ date }, language) => formatDocumentDate(date, language),
  },
  {
    title: 'particulars',
    kind: 'text',
    formatCell: (row) => row.particulars,
    formatNote: (row) => row.note ?? null,
  },
  {
    title: 'debitColumn',
    kind: 'figure',
    formatCell: ({ paise }) => (paise > 0 ? formatAmount(paise) : ''),
  },
  {
    title: 'creditColumn',
    kind: 'figure',
    formatCell: ({ paise }) => (paise < 0 ? formatAmount(-paise) : ''),
  },
  {
    title: 'balanceColumn',
    kind: 'figure',
    formatCell: ({ balance }, language) => formatBalance(balance, language),
  },
];

/** A receipt's amount, TDS and discount are separate entries, to match bank and tax records. */
function getEntries(posting: Posting, language: Language): Entry[] {
  const { date, paise } = posting;
  if (posting.kind === 'opening') {
    return [{ date, paise, particulars: LABELS.openingBalance[language] }];
  }
  if (posting.kind === 'bill') {
    return [{ date, paise, particulars: `${LABELS.bill[language]} ${posting.number}` }];
  }
  const { amountPaise, tdsPaise, discountPaise, reference } = posting.receipt;
  return [
    { date, paise: -amountPaise, particulars: LABELS.received[language], note: reference },
    { date, paise: -tdsPaise, particulars: LABELS.tdsDeducted[language] },
    { date, paise: -discountPaise, particulars: LABELS.discount[language] },
  ].filter((entry) => entry.paise !== 0);
}

export function buildAccountStatement(header: StatementHeader, account: Account): Printable {
  const language = header.profile.messageLanguage;
  const { broughtForward, postings, balance } = accountWithin(account, header.period);
  const entries = [
    { date: header.period.from, paise: 0, particulars: LABELS.broughtForward[language] },
    ...postings.flatMap((posting) => getEntries(posting, language)),
  ];
  let runningBalance = broughtForward;
  const rows = entries.map((entry) => {
    runningBalance += BigInt(entry.paise);
    return { ...entry, balance: runningBalance };
  });
  return buildStatement(header, {
    heading: 'accountStatement',
    columns: COLUMNS,
    rows,
    footnote: null,
    totals: [
      balance < 0n
        ? ['paidInAdvance', `₹${formatAmount(-balance)}`]
        : ['balanceDue', `₹${formatAmount(balance)}`],
    ],
  });
}
