import { z } from 'zod';
import { dealBrokerage } from '../brokerage/brokerage';
import { brokerageRateSchema } from '../brokerage/brokerage-rate';
import { dealSchema, type Deal } from '../deals/deal';
import { compareDeals } from '../deals/deal-order';
import { tradedGoods, type Truckload } from '../deliveries/goods';
import { onlyOffered, type SyncedRow, type SyncedTable } from '../sync/synced-table';
import { boundedText, idSchema } from '../text/fields';

const figure = z.int().min(0).nullable();

const lineSchema = dealSchema
  .pick({
    dealNo: true,
    dealDate: true,
    item: true,
    quantityUnit: true,
    ratePaise: true,
    rateUnit: true,
  })
  .extend({
    dealId: idSchema,
    side: z.enum(['seller', 'buyer']),
    counterparty: boundedText(100),
    quantityMilli: figure,
    weightGrams: figure,
    valuePaise: figure,
    brokerageRate: brokerageRateSchema,
    brokeragePaise: z.int().min(1),
  });

/** One side of one deal, as a bill shows it. */
export type Line = z.infer<typeof lineSchema>;

const billLineSchema = lineSchema.extend({ billId: idSchema });

export type BillLine = SyncedRow & z.infer<typeof billLineSchema>;

/** Rows of their own, so that a long bill still syncs in small pages. Pushed only as a bill is. */
export const billLinesTable: SyncedTable<BillLine> = {
  name: 'billLines',
  kind: 'append_only',
  schema: billLineSchema,
  groups: { line: Object.keys(billLineSchema.shape) },
  access: { read: ['owner'], create: ['owner'] },
  references: { billId: 'bills' },
  rule: onlyOffered,
};

export interface Trade {
  deals: readonly Deal[];
  deliveries: ReadonlyMap<string, readonly Truckload[]>;
  /** The names of the deals' parties, by id. */
  names: ReadonlyMap<string, string>;
}

function buildLine(deal: Deal, partyId: string, { deliveries, names }: Trade): Line | null {
  if (deal.billedElsewhere) return null;
  const loads = deliveries.get(deal.id) ?? [];
  const own = dealBrokerage(deal, loads, 'broker').find((side) => side.partyId === partyId);
  if (!own?.rate || typeof own.amount !== 'number' || own.amount === 0) return null;
  const { id: dealId, dealNo, dealDate, item, quantityUnit, ratePaise, rateUnit } = deal;
  const otherId = own.side === 'seller' ? deal.buyerId : deal.sellerId;
  return {
    ...{ dealId, dealNo, dealDate, item, quantityUnit, ratePaise, rateUnit },
    ...tradedGoods(deal, loads),
    side: own.side,
    counterparty: names.get(otherId ?? '') ?? '',
    brokerageRate: own.rate,
    brokeragePaise: own.amount,
  };
}

export function compareLines(left: Line, right: Line): number {
  return compareDeals({ ...left, id: left.dealId }, { ...right, id: right.dealId });
}

/** A line for each of these deals on which the party owes an amount. */
export function linesFor(partyId: string, trade: Trade): Line[] {
  return trade.deals.flatMap((deal) => buildLine(deal, partyId, trade) ?? []).sort(compareLines);
}

/** What makes a line another line. A deal's number or a firm's spelling does not. */
export function lineTerms(line: Line): string {
  const { dealId, side, dealDate, item, quantityMilli, quantityUnit, weightGrams } = line;
  const { ratePaise, rateUnit, brokerageRate, brokeragePaise } = line;
  return JSON.stringify([
    [dealId, side, dealDate, item],
    [quantityMilli, quantityUnit, weightGrams, ratePaise, rateUnit],
    [brokerageRate.basis, brokerageRate.rateMilli, brokeragePaise],
  ]);
}

/** For each billed deal that would now come out differently, what it would be charged now. */
export function changedLines(billed: readonly Line[], now: readonly Line[]): Map<string, number> {
  const present = new Map(now.map((line) => [line.dealId, line]));
  const changed = new Map<string, number>();
  for (const line of billed) {
    const fresh = present.get(line.dealId);
    if (fresh && lineTerms(fresh) === lineTerms(line)) continue;
    changed.set(line.dealId, fresh?.brokeragePaise ?? 0);
  }
  return changed;
}
