import { hasBegunBilling } from '@dealbook/book/bills/has-begun';
import { mayBill } from '@dealbook/domain/bills/draft';
import { useTotalsQuery } from '../reports/use-totals-query';

/** `unconfigured`: the member may bill, but the book has no brokerage rate or account yet. */
type BillingStatus = 'unavailable' | 'unconfigured' | 'ready';

/** Undefined until it has been read. */
export function useBillingStatus(): BillingStatus | undefined {
  return useTotalsQuery(['billingStatus'], async (book): Promise<BillingStatus> => {
    if (!mayBill(book.membership)) return 'unavailable';
    return (await hasBegunBilling(book)) ? 'ready' : 'unconfigured';
  }).data;
}
