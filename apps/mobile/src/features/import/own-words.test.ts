import { questioner } from '@dealbook/domain/import/answers';
import { getContactFields } from '@dealbook/domain/import/contact-headings';
import { getDealFields } from '@dealbook/domain/import/deal-headings';
import { dealReader } from '@dealbook/domain/import/deal-rows';
import { layOut } from '@dealbook/domain/import/layout';
import { readRows } from '@dealbook/domain/import/read-rows';
import { languages } from '@dealbook/domain/text/language';
import { describe, expect, it } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';

describe.each(languages)("a file in the screens' own words (%s)", (language) => {
  const { dealForm, deals, contacts } = createI18n([]).getDataByLanguage(language);

  it('has all its headings read', () => {
    const { sellerId, buyerId, brokerId, dealDate, brokerage, unitWeight, ...terms } =
      dealForm.fields;
    const labels = { date: dealDate, seller: sellerId, buyer: buyerId, broker: brokerId, ...terms };
    expect(getDealFields(Object.values(labels), 'broker')).toEqual(Object.keys(labels));
    expect(getContactFields(Object.values(contacts.fields))).toEqual(Object.keys(contacts.fields));
  });

  it('has all its statuses read', async () => {
    const headings = ['Date', 'Buyer', 'Item', 'Bags', 'Rate/Qtl', deals.filter.status];
    const rows = Object.values(deals.status).map((status) => [
      '15/4/26',
      'Om Mill',
      'Chana',
      '500',
      '5850',
      status,
    ]);
    const sheet = [headings, ...rows].map((cells, at) => ({ line: at + 1, cells }));
    const layout = layOut('deals', sheet, 'csv', 'seller');
    const reader = dealReader(layout, 'seller', '2027-01-07', questioner({}).ask);
    const { entries } = await readRows(layout, reader, async () => {});
    expect(entries.map(({ terms }) => terms.status)).toEqual(Object.keys(deals.status));
  });
});
