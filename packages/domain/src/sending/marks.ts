import type { Deal } from '../deals/deal';
import { isActive } from '../deals/status';
import { awaitsMessage, partyStates, type Correspondence } from './party-state';

/** What a list needs to know of a deal's messages. */
export interface SendingMarks {
  needsSending: boolean;
  disputed: boolean;
}

const NO_MARKS: SendingMarks = { needsSending: false, disputed: false };

/** `correspondence` is ignored unless `deal` is active. */
export function computeMarks(deal: Deal, correspondence: Correspondence): SendingMarks {
  if (!isActive(deal)) return NO_MARKS;
  const parties = partyStates(deal, correspondence);
  return {
    needsSending: parties.some((party) => awaitsMessage(deal, party)),
    disputed: parties.some(({ state }) => state === 'disputed'),
  };
}
