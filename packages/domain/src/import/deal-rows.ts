import { contactSchema } from '../contacts/contact';
import type { CalendarDate } from '../dates/calendar-date';
import { dealSchema, type NewDeal } from '../deals/deal';
import { latestDealDate } from '../deals/deal-rules';
import { partySlots, type PartyField, type PartySlot } from '../deals/parties';
import type { DealStatus } from '../deals/status';
import { UNNUMBERED } from '../export/deal-columns';
import { parseRupees } from '../numbers/money';
import { westernDigits } from '../text/digits';
import type { TradeRole } from '../workspaces/workspace';
import type { Ask } from './answers';
import { looksMonthFirst, readDate } from './date-cells';
import type { Layout } from './layout';
import { checked, refuse, type FieldRow, type RowReader } from './read-rows';
import { goodsReader } from './row-goods';
import { vocabulary } from './vocabulary';

export interface WrittenParty {
  side: TradeRole;
  name: string;
  city: string | null;
}

/** A deal as a file has it, before its parties are looked up. */
export interface WrittenDeal {
  line: number;
  /** The deal's index among the file's deals of the same date. */
  indexInDay: number;
  terms: Omit<NewDeal, PartyField | 'brokerage' | 'billedElsewhere'>;
  parties: WrittenParty[];
  /** The file's own total in paise, which is only compared with ours. */
  total: number | null;
}

const readStatus = vocabulary<DealStatus>({
  open: 'open, pending, new, baki, baaki, बाकी, खुला, लंबित, पेंडिंग, ખુલ્લો, બાકી',
  confirmed: 'confirmed, confirm, pakka, booked, पक्का, कन्फर्म, पुष्ट, પાકો, પાક્કો',
  delivered: 'delivered, completed, complete, done, closed, पूरा, पूर्ण, डिलीवर, डिलीवर्ड, ડિલિવર, પૂરો',
  cancelled: 'cancelled, canceled, cancel, radd, रद्द, निरस्त, कैंसल, कैंसिल, રદ, રદ્દ, કેન્સલ',
});

function partyOf(row: FieldRow, { side, required }: PartySlot): WrittenParty[] {
  const name = row.value(side);
  if (!required && /^(|direct|self|सीधा|સીધો|સીધું)$/i.test(name)) return [];
  const { shape } = contactSchema;
  const city = checked(row, `${side}City`, shape.city, row.value(`${side}City`));
  return [{ side, name: checked(row, side, shape.name, name), city }];
}

function dateReader(
  { rows, columns }: Layout,
  today: CalendarDate,
  ask: Ask,
): (row: FieldRow) => CalendarDate {
  const column = columns.indexOf('date');
  const isInDoubt = looksMonthFirst(rows.map(({ cells }) => cells[column] ?? ''));
  const order = isInDoubt ? ask('dateOrder') : 'dayFirst';
  const latest = latestDealDate(today);
  const known = new Map<string, CalendarDate>();
  return (row) => {
    const cell = row.value('date');
    const date = known.get(cell) ?? readDate(cell, order) ?? refuse(row, 'date', 'cell.date');
    known.set(cell, date);
    return date <= latest ? date : refuse(row, 'date', 'date.tooFar');
  };
}

function isFiller(row: FieldRow, label: string | undefined): boolean {
  const naming = (['date', 'item', 'seller', 'buyer'] as const)
    .map(row.value)
    .filter((cell) => cell !== '' && cell !== label);
  if (label) return naming.length < 2;
  return naming.length === 0 && row.value('rate') === '';
}

export function dealReader(
  layout: Layout,
  ownerRole: TradeRole,
  today: CalendarDate,
  ask: Ask,
): RowReader<WrittenDeal> {
  const { shape } = dealSchema;
  const dateOf = dateReader(layout, today, ask);
  const goodsOf = goodsReader(layout, ask);
  const countsByDate = new Map<CalendarDate, number>();

  function statusOf(row: FieldRow): DealStatus {
    const cell = row.value('status');
    return cell === '' ? ask('status') : (readStatus(cell) ?? refuse(row, 'status', 'cell.status'));
  }

  function read(row: FieldRow): WrittenDeal {
    const dealDate = dateOf(row);
    const parties = partySlots(ownerRole).flatMap((slot) => partyOf(row, slot));
    // A search converts its digits in the same way.
    const reference = westernDigits(row.value('reference'));
    const total = parseRupees(row.value('total'));
    const terms = {
      dealDate,
      item: checked(row, 'item', shape.item, row.value('item')),
      quality: checked(row, 'quality', shape.quality),
      ...goodsOf(row),
      deliveryTerms: checked(row, 'deliveryTerms', shape.deliveryTerms),
      paymentTerms: checked(row, 'paymentTerms', shape.paymentTerms),
      notes: checked(row, 'notes', shape.notes),
      reference:
        reference === UNNUMBERED ? null : checked(row, 'reference', shape.reference, reference),
      status: statusOf(row),
      imported: true,
    };
    const indexInDay = countsByDate.get(dealDate) ?? 0;
    countsByDate.set(dealDate, indexInDay + 1);
    return {
      line: row.line,
      indexInDay,
      terms,
      parties,
      total: typeof total === 'number' ? total : null,
    };
  }

  return { isFiller, read };
}
