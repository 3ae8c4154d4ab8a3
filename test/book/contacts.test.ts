import { addPeople, deleteContact } from '@dealbook/book/contacts/change-contact';
import { listContacts } from '@dealbook/book/contacts/directory';
import { findContact } from '@dealbook/book/contacts/find-contacts';
import { partyTotals } from '@dealbook/book/contacts/party-totals';
import { deleteDeal } from '@dealbook/book/deals/change-deal';
import { saveOpeningBalance, saveReceipt } from '@dealbook/book/receipts/change-account';
import { findRow } from '@dealbook/book/store/read-rows';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { beforeEach, describe, expect, it } from 'vitest';
import { receiptOf } from '../support/billing';
import { addContact, addDeal, addParties } from '../support/entries';
import { testBook } from '../support/test-book';

let book;

beforeEach(async () => {
  book = await testBook();
});

async function directory(search = '', only = null) {
  const lines = [];
  let from = null;
  do {
    const { rows, next } = await listContacts(book, { search, only }, from);
    lines.push(...rows.map((line) => line.contact?.name ?? `${line.group}: ${line.count}`));
    from = next;
  } while (from);
  return lines;
}

describe('the directory', () => {
  it('lists a contact under each category, and an archived one apart', async () => {
    await addContact(book, 'Both');
    await addContact(book, 'agro', { categories: ['seller'] });
    await addContact(book, 'Old', { archived: true });
    expect(await directory()).toEqual([
      'buyer: 1',
      'Both',
      'seller: 2',
      'agro',
      'Both',
      'archived: 1',
      'Old',
    ]);
    expect(await directory('', 'archived')).toEqual(['archived: 1', 'Old']);
  });

  it('pages through every group without a gap or a repeat', async () => {
    const names = Array.from({ length: 120 }, (_, index) => `Party ${100 + index}`);
    await addPeople(
      book,
      names.map((name) => ({ name, firm: null, phone: null })),
      ['buyer', 'broker'],
    );
    expect(await directory()).toEqual(['buyer: 120', ...names, 'broker: 120', ...names]);
  });

  it.each([
    'ramesh',
    'BALAJI',
    'indore mill',
    '43210',
    '+91 98765-43210',
    '098765 43210',
    '९८७६५',
    'indore 9876',
  ])('finds a contact by "%s"', async (search) => {
    await addContact(book, 'Other', { phone: '+919826012345' });
    await addContact(book, 'रमेश', {
      categories: ['buyer'],
      firm: 'Balaji Dal Mill',
      city: 'Indore',
      phone: '+919876543210',
    });
    expect(await directory(search)).toEqual(['buyer: 1', 'रमेश']);
  });
});

describe('adding from the phonebook', () => {
  it('reuses a known contact, with its new category and out of the archive', async () => {
    const phone = '+919876543210';
    const id = await addContact(book, 'Ganesh Mill', {
      phone,
      categories: ['buyer'],
      archived: true,
    });
    expect(await addPeople(book, [{ name: 'Ramesh', firm: null, phone }], ['seller'])).toEqual([
      id,
    ]);
    expect(await findContact(book, id)).toMatchObject({
      name: 'Ganesh Mill',
      categories: ['buyer', 'seller'],
      archived: false,
    });
  });

  it('adds someone with no number only once', async () => {
    const deepak = { name: 'Deepak', firm: 'Goyal Traders', phone: null };
    await addPeople(book, [deepak, deepak], ['buyer']);
    await addPeople(book, [deepak], ['buyer']);
    expect(await directory()).toEqual(['buyer: 1', 'Deepak']);
  });
});

describe('a party', () => {
  it('cannot be deleted while it is on a deal, even a deleted one', async () => {
    const parties = await addParties(book);
    await deleteDeal(book, await findRow(book.db, dealsTable, await addDeal(book, parties)));
    expect(await deleteContact(book, await findContact(book, parties.sellerId))).toBe('on_a_deal');
    expect(await findContact(book, parties.sellerId)).not.toBeNull();
  });

  it('cannot be deleted while it has an account, which could then never be opened', async () => {
    const [owing, paying] = [await addContact(book, 'Owing'), await addContact(book, 'Paying')];
    await saveOpeningBalance(book, owing, null, { balanceDate: '2026-04-01', balancePaise: 100 });
    await saveReceipt(book, paying, null, receiptOf(100));
    for (const id of [owing, paying]) {
      expect(await deleteContact(book, await findContact(book, id))).toBe('has_account');
    }
  });

  it('has totals by side and unit, with unvalued deals counted apart', async () => {
    const parties = await addParties(book);
    await addDeal(book, parties);
    await addDeal(book, parties);
    await addDeal(book, { ...parties, status: 'cancelled' });
    await addDeal(book, {
      ...parties,
      quantityMilli: 2000,
      quantityUnit: 'truck',
      unitWeightGrams: null,
    });
    await addDeal(book, { buyerId: parties.sellerId, sellerId: parties.buyerId });
    expect(await partyTotals(book, parties.sellerId)).toMatchObject([
      {
        side: 'seller',
        deals: 3,
        unvalued: 1,
        valuePaise: 292_500_000n,
        quantities: [
          { quantityMilli: 1_000_000n, quantityUnit: 'bag' },
          { quantityMilli: 2000n, quantityUnit: 'truck' },
        ],
      },
      { side: 'buyer', deals: 1, valuePaise: 146_250_000n },
    ]);
  });
});
