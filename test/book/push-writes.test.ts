import { expect, test, vi } from 'vitest';
import { addDeal, addParties } from '../support/entries';
import { testBook } from '../support/test-book';

test("a pushed deal's number is stored without rewriting the whole row", async () => {
  const book = await testBook();
  await addDeal(book, await addParties(book));
  const execute = vi.spyOn(book.database, 'execute');

  await book.sync();

  const upserts = execute.mock.calls.filter(([sql]) => sql.includes('insert into "deals"'));
  expect(upserts).toHaveLength(1);
});
