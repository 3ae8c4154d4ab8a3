import { brokerageSlots, type BrokerageSlot } from '@dealbook/domain/brokerage/brokerage';
import { dealStatuses } from '@dealbook/domain/deals/status';
import { tradeRoles, type TradeRole } from '@dealbook/domain/workspaces/workspace';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Book } from '../book';
import { filterFromParams, filterToParams, type DealFilter } from '../deals/deal-filter';
import { filteredDeals, type DealsQuery } from '../deals/filtered-deals';

const narrowings = ['pending', 'unvalued', 'unrated'] as const;

/** The deals behind a figure. A figure and its list read through one of these, and so agree. */
export interface FigureFilter extends Pick<DealFilter, 'from' | 'to' | 'item' | 'contactId'> {
  /** Holds `contactId` to one side. */
  side?: TradeRole;
  only?: (typeof narrowings)[number];
}

const STANDING = dealStatuses.filter((status) => status !== 'cancelled');

export function figureToParams(filter: FigureFilter): Record<string, string | undefined> {
  return { ...filterToParams(filter), side: filter.side, only: filter.only };
}

export function figureFromParams(params: Partial<Record<string, string | string[]>>): FigureFilter {
  const { from, to, item, contactId } = filterFromParams(params);
  const side = tradeRoles.find((role) => role === params.side);
  return { from, to, item, contactId, side, only: narrowings.find((only) => only === params.only) };
}

/** The brokerage that a figure adds: one side's where it is about a party, and otherwise all. */
export function slotsFor({ membership }: Book, side: TradeRole | undefined): BrokerageSlot[] {
  const slots = brokerageSlots(membership.workspace.ownerRole);
  return slots.filter(({ field }) => side === undefined || field === `${side}Id`);
}

export function isUnrated(slots: readonly BrokerageSlot[]): RawBuilder<SqlBool> {
  const lacks = slots.map(
    ({ side, field }) =>
      sql`${sql.id(field)} is not null and ${sql.id(`${side}BrokeragePaise`)} is null`,
  );
  return sql`(${sql.join([sql`false`, ...lacks], sql` or `)})`;
}

/** Cancelled deals are in no figure. */
export async function figureDeals(book: Book, filter: FigureFilter): Promise<DealsQuery> {
  const { side, only, contactId } = filter;
  const conditions = {
    pending: sql<SqlBool>`pendingMilli > 0`,
    unvalued: sql<SqlBool>`tradedPaise is null`,
    unrated: isUnrated(slotsFor(book, side)),
  };
  let query = await filteredDeals(book, { ...filter, statuses: STANDING });
  if (side && contactId) query = query.where(`${side}Id`, '=', contactId);
  return only ? query.where(conditions[only]) : query;
}
