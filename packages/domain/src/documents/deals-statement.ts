import { dealBrokerage } from '../brokerage/brokerage';
import type { NamedDeal } from '../deals/named-deal';
import { STATUS_NAMES } from '../deals/status-names';
import { tradedGoods, type Truckload } from '../deliveries/goods';
import type { Language } from '../text/language';
import type { Membership } from '../workspaces/workspace';
import { BROKERAGE_COLUMN, DEAL_COLUMNS, describeTrade, type DealRow } from './deal-columns';
import { PHRASES } from './labels';
import { formatAmount, type Printable } from './parts';
import { buildStatement, type StatementHeader } from './statement';

type DealWithLoads = NamedDeal & { loads: readonly Truckload[] };

/** Names the other side to a seller or a buyer, and both sides to a broker. */
function describeParties({ parties }: NamedDeal, partyId: string, language: Language): string {
  const sellerName = parties.seller?.name ?? '';
  const buyerName = parties.buyer?.name ?? '';
  if (parties.seller?.contact?.id === partyId) {
    return describeTrade({ side: 'seller', counterparty: buyerName }, language);
  }
  if (parties.buyer?.contact?.id === partyId) {
    return describeTrade({ side: 'buyer', counterparty: sellerName }, language);
  }
  return PHRASES[language].sellerToBuyer(sellerName, buyerName);
}

function buildRow(
  deal: DealWithLoads,
  { party, profile }: StatementHeader,
  { role, workspace }: Membership,
): DealRow {
  const language = profile.messageLanguage;
  const { dealNo, dealDate, item, quality, quantityUnit, ratePaise, rateUnit, loads } = deal;
  // Only the owner may read brokerage totals, so a statement made by staff omits them.
  const sides = role === 'owner' ? dealBrokerage(deal, loads, workspace.ownerRole) : [];
  const partySide = sides.find((side) => side.partyId === party.id);
  const statusName = STATUS_NAMES[language][deal.status];
  return {
    ...{ dealNo, dealDate, quantityUnit, ratePaise, rateUnit },
    ...tradedGoods(deal, loads),
    item: quality === null ? item : `${item}, ${quality}`,
    particulars: `${describeParties(deal, party.id, language)} · ${statusName}`,
    brokerageRate: partySide?.rate ?? null,
    brokeragePaise: typeof partySide?.amount === 'number' ? partySide.amount : null,
  };
}

export function buildDealsStatement(
  header: StatementHeader,
  deals: readonly DealWithLoads[],
  membership: Membership,
): Printable {
  const rows = deals.map((deal) => buildRow(deal, header, membership));
  const formatTotal = (field: 'valuePaise' | 'brokeragePaise'): string =>
    `₹${formatAmount(rows.reduce((sum, row) => sum + BigInt(row[field] ?? 0), 0n))}`;
  const hasBrokerage = rows.some(({ brokeragePaise }) => brokeragePaise);
  const hasUnknownAmounts = rows.some(
    (row) => row.valuePaise === null || (hasBrokerage && row.brokeragePaise === null),
  );
  return buildStatement(header, {
    heading: 'dealsStatement',
    columns: hasBrokerage ? [...DEAL_COLUMNS, BROKERAGE_COLUMN] : DEAL_COLUMNS,
    rows,
    footnote: hasUnknownAmounts ? 'unknownAmounts' : null,
    totals: [
      ['dealCount', String(rows.length)],
      ['brokerage', hasBrokerage ? formatTotal('brokeragePaise') : null],
      ['totalValue', formatTotal('valuePaise')],
    ],
  });
}
