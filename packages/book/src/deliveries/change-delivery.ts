import { deliveriesTable, type Delivery } from '@dealbook/domain/deliveries/delivery';
import type { DeliveryEntry } from '@dealbook/domain/deliveries/delivery-form';
import type { Book } from '../book';

export function addDelivery(book: Book, dealId: string, entry: DeliveryEntry): Promise<string> {
  return book.write((writer) => writer.create(deliveriesTable, { ...entry, dealId }));
}

export function editDelivery(book: Book, shown: Delivery, entry: DeliveryEntry): Promise<void> {
  return book.write((writer) => writer.update(deliveriesTable, shown, entry));
}

export function deleteDelivery(book: Book, shown: Delivery): Promise<void> {
  return book.write((writer) => writer.delete(deliveriesTable, shown));
}
