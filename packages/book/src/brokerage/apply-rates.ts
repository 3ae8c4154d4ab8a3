import { brokerageSlots, type PayingSide } from '@dealbook/domain/brokerage/brokerage';
import { ratesFor, type BrokerageRate } from '@dealbook/domain/brokerage/brokerage-rate';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { inSlices, type Progress } from '@dealbook/domain/sheets/progress';
import type { Book } from '../book';
import type { BookTransaction } from '../store/derivation';
import { readRows } from '../store/read-rows';
import { readProfile } from '../workspace/profile';

/** One side of a deal, and the party with whom its brokerage is settled. */
export interface DealSide {
  dealId: string;
  side: PayingSide;
  partyId: string;
}

function getSideKey(dealId: string, side: PayingSide, partyId: string | null): string {
  return [dealId, side, partyId].join();
}

/** Those of `sides` for which the party or the workspace has a rate, each with that rate. */
export async function findCurrentRates(
  book: BookTransaction,
  sides: readonly DealSide[],
): Promise<(DealSide & { rate: BrokerageRate })[]> {
  const profile = await readProfile(book);
  const partyIds = new Set(sides.map(({ partyId }) => partyId));
  const parties = await readRows(book.db, contactsTable, [...partyIds]);
  const ratesByParty = new Map(parties.map((party) => [party.id, ratesFor(party, profile)]));
  return sides.flatMap(({ dealId, side, partyId }) => {
    const rate = ratesByParty.get(partyId)?.[side];
    return rate ? { dealId, side, partyId, rate } : [];
  });
}

/**
 * Gives its party's current rate to each of `sides` that still has that party and no rate.
 * Returns the number of deals changed.
 */
export function applyCurrentRates(
  book: Book,
  sides: readonly DealSide[],
  progress: Progress = () => Promise.resolve(),
): Promise<number> {
  const slots = brokerageSlots(book.membership.workspace.ownerRole);
  return book.write(async (writer) => {
    const ratedSides = await findCurrentRates(writer, sides);
    const rates = new Map(
      ratedSides.map(({ dealId, side, partyId, rate }) => [
        getSideKey(dealId, side, partyId),
        rate,
      ]),
    );
    const dealIds = new Set(ratedSides.map(({ dealId }) => dealId));
    let dealCount = 0;
    await inSlices([...dealIds], progress, async (slice) => {
      const updates = (await readRows(writer.db, dealsTable, slice)).flatMap((deal) => {
        const brokerage = { ...deal.brokerage };
        for (const { side, field } of slots) {
          brokerage[side] ??= rates.get(getSideKey(deal.id, side, deal[field])) ?? null;
        }
        const isChanged = slots.some(({ side }) => brokerage[side] !== deal.brokerage[side]);
        return isChanged ? { shown: deal, edits: { brokerage } } : [];
      });
      await writer.updateAll(dealsTable, updates);
      dealCount += updates.length;
    });
    return dealCount;
  });
}
