import { brokerageSlots, type PayingSide } from '@dealbook/domain/brokerage/brokerage';
import { ratesFor, type BrokerageRates } from '@dealbook/domain/brokerage/brokerage-rate';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import type { DealEntry } from '@dealbook/domain/deals/deal-form';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { profilesTable, type Profile } from '@dealbook/domain/workspaces/profile';
import type { Book } from '../book';
import type { BookTransaction } from '../store/derivation';
import { findRow } from '../store/read-rows';
import { readProfile } from '../workspace/profile';

/** What a deal with this party would get today. With no party, the workspace's default. */
export async function presentRates(
  book: BookTransaction,
  partyId: string | null,
): Promise<BrokerageRates> {
  const party = partyId === null ? null : await findRow(book.db, contactsTable, partyId);
  return ratesFor(party, await readProfile(book));
}

/**
 * Gives each side that the form left empty its party's present rate. An edit gives none to a side
 * that had none with the same party: mending an old deal's notes must not start charging for it.
 */
export async function withPresentRates(
  book: BookTransaction,
  entry: DealEntry,
  shown?: DealEntry,
): Promise<DealEntry> {
  const brokerage = { ...entry.brokerage };
  for (const { side, field } of brokerageSlots(book.membership.workspace.ownerRole)) {
    const partyId = entry[field];
    const staysUnrated = shown?.[field] === partyId && shown.brokerage[side] === null;
    if (partyId === null || staysUnrated) continue;
    brokerage[side] ??= (await presentRates(book, partyId))[side];
  }
  return { ...entry, brokerage };
}

/** Rates those of the sides that are still the party's and still have no rate. Returns how many. */
export function applyPresentRate(
  book: Book,
  partyId: string,
  sides: readonly { dealId: string; side: PayingSide }[],
): Promise<number> {
  return book.write(async (writer) => {
    const rates = await presentRates(writer, partyId);
    const slots = brokerageSlots(writer.membership.workspace.ownerRole);
    let rated = 0;
    for (const { dealId, side } of sides.filter((each) => rates[each.side] !== null)) {
      const deal = await findRow(writer.db, dealsTable, dealId);
      const isOwn = slots.some((slot) => slot.side === side && deal?.[slot.field] === partyId);
      if (!isOwn || deal?.brokerage[side] !== null) continue;
      await writer.update(dealsTable, deal, {
        brokerage: { ...deal.brokerage, [side]: rates[side] },
      });
      rated += 1;
    }
    return rated;
  });
}

export function setDefaultRates(
  book: Book,
  shown: Profile,
  brokerage: BrokerageRates,
): Promise<void> {
  return book.write((writer) => writer.update(profilesTable, shown, { brokerage }));
}
