import { expect, it } from 'vitest';
import { filterFromParams, filterToParams, isFiltered, type DealFilter } from './deal-filter';

it('reads back the filter that it wrote to an address', () => {
  const filter: DealFilter = {
    search: 'ganesh #12',
    from: '2026-04-01',
    to: '2027-03-31',
    statuses: ['open', 'confirmed'],
    contactId: 'a-contact',
    item: 'Rice, 5% broken',
    createdBy: 'a-user',
  };
  expect(filterFromParams(filterToParams(filter))).toEqual(filter);
});

it('leaves out what makes no sense in an address', () => {
  const params = { from: '2027-02-30', status: 'paid,open', item: ['Wheat', 'Rice'], contact: '' };
  expect(filterFromParams(params)).toEqual({ statuses: ['open'], item: 'Wheat' });
});

it('takes a blank search and no statuses for no filter', () => {
  expect(isFiltered({ search: ' ', statuses: [] })).toBe(false);
  expect(isFiltered({ item: 'Chana' })).toBe(true);
});
