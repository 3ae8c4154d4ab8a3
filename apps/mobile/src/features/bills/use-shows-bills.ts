import { hasBegunBilling } from '@dealbook/book/bills/has-begun';
import { mayBill } from '@dealbook/domain/bills/draft';
import { useTotalsQuery } from '../reports/use-totals-query';

/** The ways to bills and receipts stay out of sight until a broker has set up brokerage. */
export function useShowsBills(): boolean {
  const { data } = useTotalsQuery(
    ['showsBills'],
    async (book) => mayBill(book.membership) && hasBegunBilling(book),
  );
  return data ?? false;
}
