import type { Deal } from '@dealbook/domain/deals/deal';
import { lastSentAt, partyStates, type PartyState } from '@dealbook/domain/sending/party-state';
import type { Book } from '../book';
import { readCorrespondence } from './correspondence';

export interface DealSending {
  parties: PartyState[];
  /** General messages count too. */
  lastSharedAt: number | null;
}

export async function readDealSending({ db }: Book, deal: Deal): Promise<DealSending> {
  const correspondence = (await readCorrespondence(db, [deal]))(deal.id);
  return {
    parties: partyStates(deal, correspondence),
    lastSharedAt: lastSentAt(correspondence.sends),
  };
}
