import { NO_BROKERAGE } from '@dealbook/domain/brokerage/brokerage-rate';
import { contactsTable, newContact } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';

/** 500 bags of 50 kg chana at 5,850 a quintal, unless told otherwise. It needs its parties. */
export function chanaDeal(fields = {}) {
  return {
    dealDate: '2027-01-07',
    item: 'Chana',
    quality: null,
    quantityMilli: 500_000,
    quantityUnit: 'bag',
    unitWeightGrams: 50_000,
    ratePaise: 585_000,
    rateUnit: 'per_quintal',
    deliveryTerms: null,
    paymentTerms: null,
    notes: null,
    buyerId: null,
    sellerId: null,
    brokerId: null,
    brokerage: NO_BROKERAGE,
    status: 'open',
    imported: false,
    reference: null,
    billedElsewhere: false,
    ...fields,
  };
}

export function addContact(book, name, fields = {}) {
  const contact = newContact({ name, categories: ['buyer', 'seller'], ...fields });
  return book.write((writer) => writer.create(contactsTable, contact));
}

export async function addParties(book) {
  return {
    sellerId: await addContact(book, 'Malwa Agro'),
    buyerId: await addContact(book, 'Shree Ganesh Dal Mill'),
  };
}

export function addDeal(book, fields) {
  return book.write((writer) => writer.create(dealsTable, chanaDeal(fields)));
}
