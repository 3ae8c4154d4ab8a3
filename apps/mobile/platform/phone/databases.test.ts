import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import { afterAll, expect, it, jest } from '@jest/globals';
import { folder } from '../../test/fake-op-sqlite';
import { phoneDatabases } from './databases';

jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('../../test/fake-op-sqlite'));

afterAll(() => rmSync(folder, { recursive: true }));

const filesOf = (name: string) => readdirSync(folder).filter((file) => file.startsWith(name));

async function bookWithADeal(name: string) {
  const book = await phoneDatabases.open(name);
  await book.execute('PRAGMA journal_mode = WAL', []);
  await book.execute('CREATE TABLE deals (item TEXT, paise INTEGER, note TEXT)', []);
  await book.execute('INSERT INTO deals VALUES (?, ?, ?)', ['चना', 2 ** 50, null]);
  return book;
}

it('finds its rows again after closing', async () => {
  await (await bookWithADeal('kept')).close();
  const book = await phoneDatabases.open('kept');
  expect(await book.execute('SELECT * FROM deals', [])).toEqual([
    { item: 'चना', paise: 2 ** 50, note: null },
  ]);
  await book.close();
});

it('erases the log that a killed app left beside its database', async () => {
  const running = await bookWithADeal('running');
  for (const file of filesOf('running')) {
    copyFileSync(`${folder}/${file}`, `${folder}/${file.replace('running', 'killed')}`);
  }
  await running.close();
  expect(filesOf('killed')).toContain('killed.db-wal');

  await phoneDatabases.erase('killed');
  expect(filesOf('killed')).toEqual([]);
});

it('leaves nothing behind when there was nothing to erase', async () => {
  await phoneDatabases.erase('absent');
  expect(filesOf('absent')).toEqual([]);
});
