import { newContact } from '@dealbook/domain/contacts/contact';
import { dealNamer } from '@dealbook/domain/deals/named-deal';
import { expect, it } from 'vitest';
import { chanaDeal } from '../../../../../test/support/entries';
import { unsentDealText } from './unsent-deal-text';

it('names each party as the book does, by its firm, and leaves out the own side', () => {
  const contacts = [
    { id: 's', ...newContact({ name: 'Ramesh', firm: 'Malwa Agro', categories: ['seller'] }) },
    { id: 'b', ...newContact({ name: 'Anil', categories: ['buyer'] }) },
  ];
  const deal = dealNamer('broker', 'Us', contacts)(chanaDeal({ sellerId: 's', buyerId: 'b' }));
  const label = (key) => key.replace('facts.', '');
  expect(unsentDealText(deal, '7 Jan 2027', label, 'en').split('\n')).toEqual([
    'date: 7 Jan 2027',
    'seller: Malwa Agro',
    'buyer: Anil',
    'item: Chana',
    'quantity: 500 bags',
    'weight: 50 kg',
    'rate: ₹5,850 per quintal',
  ]);
});
