import { brokerageSlots } from '@dealbook/domain/brokerage/brokerage';
import { ratesFor, type BrokerageRates } from '@dealbook/domain/brokerage/brokerage-rate';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import type { DealEntry } from '@dealbook/domain/deals/deal-form';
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

export function setDefaultRates(
  book: Book,
  shown: Profile,
  brokerage: BrokerageRates,
): Promise<void> {
  return book.write((writer) => writer.update(profilesTable, shown, { brokerage }));
}
