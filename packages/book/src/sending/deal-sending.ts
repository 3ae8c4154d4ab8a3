import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { lastSentAt, partyStates, type PartyState } from '@dealbook/domain/sending/party-state';
import type { Book } from '../book';
import { findRow } from '../store/read-rows';
import { readCorrespondence } from './correspondence';

interface DealSending {
  parties: PartyState[];
  /** General messages count too. */
  lastSharedAt: number | null;
}

export async function readDealSending({ db }: Book, dealId: string): Promise<DealSending | null> {
  const deal = await findRow(db, dealsTable, dealId);
  if (!deal) return null;
  const correspondence = (await readCorrespondence(db, [deal]))(deal.id);
  return {
    parties: partyStates(deal, correspondence),
    lastSharedAt: lastSentAt(correspondence.sends),
  };
}
