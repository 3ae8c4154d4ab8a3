import { dealBrokerage } from '../brokerage/brokerage';
import type { NamedDeal } from '../deals/named-deal';
import { tradedGoods, type Truckload } from '../deliveries/goods';
import type { Membership } from '../workspaces/workspace';
import { BROKERAGE_COLUMN, DEAL_COLUMNS, tradedWith, type DealRow } from './deal-columns';
import { amount, type Printable } from './parts';
import { statement, type StatementHead } from './statement';

type DealWithLoads = NamedDeal & { loads: readonly Truckload[] };

function partIn({ parties: { seller, buyer } }: NamedDeal, partyId: string): string {
  const [from, to] = [seller?.name ?? '', buyer?.name ?? ''];
  if (seller?.contact?.id === partyId) return tradedWith({ side: 'seller', counterparty: to });
  if (buyer?.contact?.id === partyId) return tradedWith({ side: 'buyer', counterparty: from });
  return `${from} to ${to}`;
}

function rowOf(deal: DealWithLoads, partyId: string, { role, workspace }: Membership): DealRow {
  const { dealNo, dealDate, item, quality, quantityUnit, ratePaise, rateUnit, loads } = deal;
  // Brokerage totals are the owner's, so a statement made by staff has none.
  const sides = role === 'owner' ? dealBrokerage(deal, loads, workspace.ownerRole) : [];
  const own = sides.find((side) => side.partyId === partyId);
  return {
    ...{ dealNo, dealDate, quantityUnit, ratePaise, rateUnit },
    ...tradedGoods(deal, loads),
    item: quality === null ? item : `${item}, ${quality}`,
    particulars: `${partIn(deal, partyId)} · ${deal.status}`,
    brokerageRate: own?.rate ?? null,
    brokeragePaise: typeof own?.amount === 'number' ? own.amount : null,
  };
}

export function dealsStatement(
  head: StatementHead,
  deals: readonly DealWithLoads[],
  membership: Membership,
): Printable {
  const rows = deals.map((deal) => rowOf(deal, head.party.id, membership));
  const total = (field: 'valuePaise' | 'brokeragePaise'): string =>
    `₹${amount(rows.reduce((sum, row) => sum + BigInt(row[field] ?? 0), 0n))}`;
  const pays = rows.some(({ brokeragePaise }) => brokeragePaise);
  const hasGaps = rows.some(
    (row) => row.valuePaise === null || (pays && row.brokeragePaise === null),
  );
  return statement('Statement of Deals', head, {
    columns: pays ? [...DEAL_COLUMNS, BROKERAGE_COLUMN] : DEAL_COLUMNS,
    rows,
    remark: hasGaps ? 'An amount shown as — is not known, and is not in the totals.' : null,
    totals: [
      ['Deals', String(rows.length)],
      ['Brokerage', pays ? total('brokeragePaise') : null],
      ['Total value', total('valuePaise')],
    ],
  });
}
