import { deliveriesOf } from '@dealbook/book/deliveries/read-deliveries';
import type { Delivery } from '@dealbook/domain/deliveries/delivery';
import { useBookQuery } from '../session/use-book-query';

/** Undefined until they have been read. */
export function useDeliveries(dealId: string): Delivery[] | undefined {
  return useBookQuery(['deliveries', dealId], ({ db }) => deliveriesOf(db, dealId)).data;
}
