import { expect, test } from 'vitest';
import { chanaDeal } from '../../../../test/support/entries';
import { termFields, termsFingerprint } from './fingerprint';
import { partyStates } from './party-state';

const deal = chanaDeal({ buyerId: 'buyer', sellerId: 'seller' });
const sent = (id, updatedAt) => ({
  id,
  updatedAt,
  partyId: 'buyer',
  fingerprint: termsFingerprint(deal),
});
const answered = (sendId, answer, version) => ({ sendId, answer, version, updatedAt: 50 });

function states(sends, responses = [], terms = deal) {
  const parties = partyStates(terms, { sends, responses });
  return Object.fromEntries(parties.map(({ side, state }) => [side, state]));
}

test('a send and its answer concern one party only', () => {
  expect(states([sent('a', 1)])).toEqual({ seller: 'not_sent', buyer: 'sent' });
  expect(states([sent('a', 1)], [answered('a', 'confirmed', 2)])).toEqual({
    seller: 'not_sent',
    buyer: 'confirmed',
  });
});

test('the latest answer holds, and sending again hides no dispute', () => {
  const answers = [answered('a', 'disputed', 3), answered('a', 'confirmed', 2)];
  const sends = [sent('a', 1), sent('b', 99)];
  expect(states(sends, answers).buyer).toBe('disputed');
  expect(states(sends, [...answers, answered('b', 'confirmed', 4)]).buyer).toBe('confirmed');
});

test.each(termFields)('changing %s voids a confirmation', (field) => {
  const changed = { ...deal, [field]: 'other' };
  const expected = field === 'buyerId' ? 'not_sent' : 'changed';
  expect(states([sent('a', 1)], [answered('a', 'confirmed', 2)], changed).buyer).toBe(expected);
});

test('every field of a deal is a term but for those that a party is not told', () => {
  const others = Object.keys(deal).filter((field) => !termFields.includes(field));
  expect(others).toEqual([
    'notes',
    'brokerage',
    'status',
    'imported',
    'reference',
    'billedElsewhere',
  ]);
});

test('a lapsed send takes its confirmation with it', () => {
  const responses = [answered('a', 'confirmed', 2), answered('a', 'lapsed', 3)];
  expect(states([sent('a', 1)], responses).buyer).toBe('changed');
  expect(states([sent('a', 1), sent('b', 2)], responses).buyer).toBe('sent');
});
