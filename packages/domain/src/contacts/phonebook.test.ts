import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contactSchema, newContact } from './contact';
import { phonebookPeople } from './phonebook';

const phonesOf = (...numbers: string[]) =>
  phonebookPeople([{ name: 'Mahesh', firm: null, numbers }]).map(({ phone }) => phone);

describe('a phonebook entry', () => {
  it('is offered once for each different number', () => {
    expect(phonesOf('098270 11209', '+919827011209', '70000 11210')).toEqual([
      '+919827011209',
      '+917000011210',
    ]);
  });

  it('is offered without a number when it has no usable one', () => {
    expect([phonesOf(), phonesOf('198')]).toEqual([[null], [null]]);
  });

  it('goes by its firm or its number when it has no name', () => {
    const people = phonebookPeople([
      { name: '', firm: 'Jain Brothers', numbers: [] },
      { name: ' ', firm: '', numbers: ['9827011209'] },
      { name: '', firm: null, numbers: [] },
    ]);
    expect(people.map(({ name }) => name)).toEqual(['Jain Brothers', '+919827011209']);
  });

  it('makes a sound contact whatever it holds', () => {
    const text = fc.string({ unit: 'binary', maxLength: 150, size: 'max' });
    fc.assert(
      fc.property(text, text, (name, firm) => {
        for (const person of phonebookPeople([{ name, firm, numbers: ['9827011209'] }])) {
          expect(
            contactSchema.safeParse(newContact({ ...person, categories: ['buyer'] })).error,
          ).toBeUndefined();
        }
      }),
    );
  });
});
