import type { NewDeal } from '../deals/deal';
import { nameKey } from '../text/name-key';
import { addToMultimap } from './multimap';

export const comparedFields = [
  'dealDate',
  'item',
  'quality',
  'quantityMilli',
  'ratePaise',
  'reference',
] as const;

/** As much of a deal as tells whether the book has it. `parties` is the same for the same parties. */
export interface ComparedDeal {
  terms: Pick<NewDeal, (typeof comparedFields)[number]>;
  parties: string;
}

/** Units are left out: answering a question another way does not make the same row a new deal. */
function bargainKey({ terms, parties }: ComparedDeal): string {
  const { dealDate, item, quality, quantityMilli, ratePaise } = terms;
  return [dealDate, parties, nameKey(item), nameKey(quality ?? ''), quantityMilli, ratePaise].join(
    '\n',
  );
}

/** Finds an imported deal whose quality, quantity or rate has been corrected since. */
function referenceKey({ terms, parties }: ComparedDeal): string {
  return [terms.dealDate, parties, nameKey(terms.item), terms.reference].join('\n');
}

interface KnownDeals {
  add: (deal: ComparedDeal) => void;
  claimSame: (deal: ComparedDeal) => boolean;
  claimCorrected: (deal: ComparedDeal) => boolean;
}

/** Each deal of the book answers for one row, so that two identical rows are two deals. */
export function knownDeals(): KnownDeals {
  const index = new Map<string, { isClaimed: boolean }[]>();

  function claim(key: string): boolean {
    const waiting = index.get(key) ?? [];
    for (let deal = waiting.pop(); deal; deal = waiting.pop()) {
      if (deal.isClaimed) continue;
      deal.isClaimed = true;
      return true;
    }
    return false;
  }

  return {
    add(deal) {
      const standing = { isClaimed: false };
      addToMultimap(index, bargainKey(deal), standing);
      if (deal.terms.reference !== null) addToMultimap(index, referenceKey(deal), standing);
    },
    claimSame: (deal) => claim(bargainKey(deal)),
    claimCorrected: (deal) => deal.terms.reference !== null && claim(referenceKey(deal)),
  };
}
