import { brokerageSlots, dealBrokerage, type PayingSide } from '../brokerage/brokerage';
import { formatBrokerageRate } from '../brokerage/rate-words';
import type { NamedDeal } from '../deals/named-deal';
import { partySlots } from '../deals/parties';
import { formatQuantity, rateUnitName, unitPlural } from '../deals/unit-words';
import { dealValue, weightGrams } from '../deals/value';
import { deliveredQuantity, pendingQuantity, type Truckload } from '../deliveries/goods';
import { plainDecimal } from '../numbers/decimal';
import type { Membership, TradeRole } from '../workspaces/workspace';
import { count, date, flag, money, text, thousandths, word, type Column } from './columns';

export interface ExportedDeal extends NamedDeal {
  creator: string | null;
  loads: readonly Truckload[];
}

/** Stands for the number of a deal that has not reached the server. */
export const UNNUMBERED = 'Pending';

const SIDES: Record<TradeRole, string> = { buyer: 'Buyer', seller: 'Seller', broker: 'Broker' };

function bags(deal: ExportedDeal): string {
  if (deal.quantityUnit === 'bag') return plainDecimal(deal.quantityMilli, 3);
  return formatQuantity(deal, 'en').replaceAll(',', '');
}

export const csvColumns: readonly Column<ExportedDeal>[] = [
  count('Deal No', (deal) => deal.dealNo ?? UNNUMBERED),
  date('Date', (deal) => deal.dealDate),
  text('Item', (deal) => deal.item),
  text('Quality', (deal) => deal.quality),
  count('Bags', bags),
  thousandths('Bag Kg', (deal) => deal.unitWeightGrams),
  money('Rate', (deal) => deal.ratePaise),
  text('Unit', (deal) => rateUnitName(deal.rateUnit, 'en')),
  money('Total', (deal) => dealValue(deal)),
  text('Buyer', (deal) => deal.parties.buyer?.name),
  text('Seller', (deal) => deal.parties.seller?.name),
  text('Broker', (deal) => deal.parties.broker?.name),
  text('Delivery', (deal) => deal.deliveryTerms),
  text('Payment', (deal) => deal.paymentTerms),
  word('Status', (deal) => deal.status),
  text('Created By', (deal) => deal.creator),
];

function partyColumns(side: TradeRole): Column<ExportedDeal>[] {
  return [
    text(`${SIDES[side]} Firm`, (deal) => deal.parties[side]?.contact?.firm),
    text(`${SIDES[side]} City`, (deal) => deal.parties[side]?.contact?.city),
  ];
}

/** A deal that was marked delivered with no delivery recorded counts as delivered in full. */
function delivered(deal: ExportedDeal): number {
  const isUnrecorded = deal.status === 'delivered' && deal.loads.length === 0;
  return isUnrecorded ? deal.quantityMilli : deliveredQuantity(deal, deal.loads);
}

function brokerageColumns(side: PayingSide, ownerRole: TradeRole): Column<ExportedDeal>[] {
  return [
    text(`${SIDES[side]} Brokerage Rate`, ({ brokerage, quantityUnit }) => {
      const rate = brokerage[side];
      return rate && formatBrokerageRate(rate, quantityUnit, 'en');
    }),
    money(`${SIDES[side]} Brokerage`, (deal) => {
      const owed = dealBrokerage(deal, deal.loads, ownerRole).find((each) => each.side === side);
      return typeof owed?.amount === 'number' ? owed.amount : null;
    }),
  ];
}

export function workbookColumns({ workspace, role }: Membership): Column<ExportedDeal>[] {
  const { ownerRole } = workspace;
  // A column is as good as its total, and brokerage totals are the owner's.
  const paying = role === 'owner' ? brokerageSlots(ownerRole) : [];
  return [
    ...csvColumns,
    thousandths('Quantity', (deal) => deal.quantityMilli),
    text('Quantity Unit', (deal) => unitPlural(deal.quantityUnit, 'en')),
    thousandths('Total Kg', (deal) => weightGrams(deal)),
    ...partySlots(ownerRole).flatMap(({ side }) => partyColumns(side)),
    thousandths('Delivered Quantity', delivered),
    thousandths('Pending Quantity', (deal) => pendingQuantity(deal, deal.loads)),
    ...paying.flatMap(({ side }) => brokerageColumns(side, ownerRole)),
    text('Notes', (deal) => deal.notes),
    text('Reference', (deal) => deal.reference),
    flag('Billed Before Import', (deal) => (deal.imported ? deal.billedElsewhere : null)),
  ];
}
