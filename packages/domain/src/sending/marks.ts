import type { Deal } from '../deals/deal';
import { awaitsMessage, isUnderWay, partyStates, type Correspondence } from './party-state';

/** What a list needs to know of a deal's messages. */
export interface SendingMarks {
  needsSending: boolean;
  disputed: boolean;
}

const NO_MARKS: SendingMarks = { needsSending: false, disputed: false };

/** `correspondence` is ignored unless `deal` is under way. */
export function computeMarks(deal: Deal, correspondence: Correspondence): SendingMarks {
  if (!isUnderWay(deal)) return NO_MARKS;
  const parties = partyStates(deal, correspondence);
  return {
    needsSending: parties.some((party) => awaitsMessage(deal, party)),
    disputed: parties.some(({ state }) => state === 'disputed'),
  };
}
