import { partySlots } from '@dealbook/domain/deals/parties';
import type { Quantity } from '@dealbook/domain/deals/value';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { sql } from 'kysely';
import type { Book } from '../book';
import { exactSum } from '../store/exact-sum';

interface SideTotals {
  side: TradeRole;
  deals: number;
  /** One for each unit, since bags and tonnes do not add up. */
  quantities: Quantity<bigint>[];
  valuePaise: bigint;
  /** How many of the deals have no value, and so are not in `valuePaise`. */
  unvalued: number;
}

async function sideTotals({ db }: Book, contactId: string, side: TradeRole): Promise<SideTotals> {
  const units = await db
    .selectFrom('deals')
    .select((eb) => [
      'quantityUnit',
      sql<number>`count(*)`.as('deals'),
      sql<number>`count(*) - count(tradedPaise)`.as('unvalued'),
      exactSum(eb.ref('tradedMilli')).as('quantity'),
      exactSum(eb.ref('tradedPaise')).as('value'),
    ])
    .where(`${side}Id`, '=', contactId)
    .where('deleted', '=', 0)
    .where('status', '!=', 'cancelled')
    .groupBy('quantityUnit')
    .execute();
  return {
    side,
    deals: units.reduce((sum, { deals }) => sum + deals, 0),
    quantities: units.map(({ quantity, quantityUnit }) => ({
      quantityMilli: BigInt(quantity),
      quantityUnit,
    })),
    valuePaise: units.reduce((sum, { value }) => sum + BigInt(value), 0n),
    unvalued: units.reduce((sum, { unvalued }) => sum + unvalued, 0),
  };
}

/** What the party has traded on each side that it has taken, cancelled deals aside. */
export async function partyTotals(book: Book, contactId: string): Promise<SideTotals[]> {
  const slots = partySlots(book.membership.workspace.ownerRole);
  const totals = await Promise.all(slots.map(({ side }) => sideTotals(book, contactId, side)));
  return totals.filter(({ deals }) => deals > 0);
}
