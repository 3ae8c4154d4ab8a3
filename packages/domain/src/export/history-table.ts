import type { NewDeal } from '../deals/deal';
import { rateUnitName, unitPlural } from '../deals/unit-words';
import type { Revision, TimelineEvent } from '../history/timeline';
import type { Cell, Table } from '../sheets/table';
import { deliveryFieldColumns, rateColumns, type Names } from './book-columns';
import {
  count,
  date,
  flag,
  money,
  tableOf,
  text,
  thousandths,
  time,
  word,
  type Column,
} from './columns';

export type DealEvent = TimelineEvent & { dealId: string };

/** Adding or deleting a record names no field. For a lost conflict, `from` is the value that lost. */
interface FieldChange {
  change: Revision<unknown>['action'] | 'lost_conflict';
  field?: string;
  from?: Cell;
  to?: Cell;
}

function getDealFieldColumns(names: Names): Column<NewDeal>[] {
  return [
    date('Date', (deal) => deal.dealDate),
    text('Seller', (deal) => names.party(deal.sellerId)),
    text('Buyer', (deal) => names.party(deal.buyerId)),
    text('Broker', (deal) => names.party(deal.brokerId)),
    text('Item', (deal) => deal.item),
    text('Quality', (deal) => deal.quality),
    thousandths('Quantity', (deal) => deal.quantityMilli),
    text('Quantity Unit', (deal) => unitPlural(deal.quantityUnit, 'en')),
    thousandths('Bag Kg', (deal) => deal.unitWeightGrams),
    money('Rate', (deal) => deal.ratePaise),
    text('Unit', (deal) => rateUnitName(deal.rateUnit, 'en')),
    text('Delivery', (deal) => deal.deliveryTerms),
    text('Payment', (deal) => deal.paymentTerms),
    word('Status', (deal) => deal.status),
    ...rateColumns,
    text('Notes', (deal) => deal.notes),
    flag('Billed Before Import', (deal) => deal.billedElsewhere),
  ];
}

function listFieldChanges<Row>(
  columns: readonly Column<Row>[],
  { action, before, after, lost }: Revision<Row>,
): FieldChange[] {
  const compareWithAfter = (row: Row, change: FieldChange['change']): FieldChange[] =>
    columns
      .map(({ title, cell }) => ({ change, field: title, from: cell(row), to: cell(after) }))
      .filter(({ from, to }) => from !== to);
  return [
    ...(action === 'edited' ? compareWithAfter(before, action) : [{ change: action }]),
    ...(lost ? compareWithAfter(lost, 'lost_conflict') : []),
  ];
}

/** One row for each deal or delivery that was added or deleted, and for each field edited. */
export function createHistoryTable(names: Names, events: readonly DealEvent[]): Table {
  const dealFieldColumns = getDealFieldColumns(names);
  function listEventChanges(event: DealEvent): FieldChange[] {
    if (event.kind === 'deal') return listFieldChanges(dealFieldColumns, event);
    return event.kind === 'delivery' ? listFieldChanges(deliveryFieldColumns, event) : [];
  }
  const columns: Column<FieldChange & { event: DealEvent }>[] = [
    count('Deal No', ({ event }) => names.deal(event.dealId)),
    time('Time', ({ event }) => event.at),
    text('By', ({ event }) => event.userId && names.member(event.userId)),
    word('Record', ({ event }) => event.kind),
    word('Change', ({ change }) => change),
    text('Field', ({ field }) => field),
    text('From', ({ from }) => from),
    text('To', ({ to }) => to),
  ];
  const rows = events.flatMap((event) =>
    listEventChanges(event).map((change) => ({ ...change, event })),
  );
  return tableOf('History', columns, rows);
}
