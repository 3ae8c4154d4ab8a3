import { presentRates } from '@dealbook/book/brokerage/present-rates';
import type { PayingSide } from '@dealbook/domain/brokerage/brokerage';
import type { BrokerageRate } from '@dealbook/domain/brokerage/brokerage-rate';
import { useBookQuery } from '../session/use-book-query';

/** With no party, the workspace's default. */
export function usePresentRate(side: PayingSide, partyId: string | null): BrokerageRate | null {
  return (
    useBookQuery(['presentRates', partyId], (book) => presentRates(book, partyId)).data?.[side] ??
    null
  );
}
