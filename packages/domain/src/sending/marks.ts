import type { Deal } from '../deals/deal';
import {
  awaitsMessage,
  isUnderWay,
  lastSentAt,
  partyStates,
  type Correspondence,
} from './party-state';

/** What a list needs to know of a deal's messages. */
export interface SendingMarks {
  lastSharedAt: number | null;
  needsSending: boolean;
  disputed: boolean;
}

export function marksOf(deal: Deal, correspondence: Correspondence): SendingMarks {
  // Most of a large book is settled, and so is spared the fingerprint.
  const parties = isUnderWay(deal) ? partyStates(deal, correspondence) : [];
  return {
    lastSharedAt: lastSentAt(correspondence.sends),
    needsSending: parties.some((party) => awaitsMessage(deal, party)),
    disputed: parties.some(({ state }) => state === 'disputed'),
  };
}
