import { connect } from '@dealbook/book/store/connect';
import { bookMigrations, migrate } from '@dealbook/book/store/migrate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openSqlite } from '../../dev/sqlite/sqlite-databases';
import { oneTo, openOffice } from './office';

const NEXT_RELEASE = [
  ...bookMigrations,
  ['create table moved as select * from pendingChanges', 'delete from pendingChanges'],
  [
    'insert into pendingChanges select * from moved',
    'drop table moved',
    'alter table deals add column grade text',
  ],
];

/** Runs the upgrade, and loses the connection at the given statement. True if it finished. */
async function upgrade(file, killAt) {
  const database = openSqlite(file);
  let statements = 0;
  const execute = (statement, parameters) => {
    if (++statements === killAt) void database.close();
    return database.execute(statement, parameters);
  };
  const [{ status }] = await Promise.allSettled([
    migrate(connect({ ...database, execute }), NEXT_RELEASE),
  ]);
  await database.close();
  return status === 'fulfilled';
}

test('fault 11: an upgrade that is interrupted at any statement keeps the whole queue', async () => {
  const { owner, recordMany, meet, dealNumbers } = await openOffice();
  owner.goOffline();
  await recordMany(owner, 60);
  owner.kill();
  const file = owner.disk.bookFiles().find((name) => name.endsWith('.sqlite'));

  let killAt = 1;
  while (!(await upgrade(file, killAt++))) {
    await owner.launch();
    expect(owner.status.pending).toBe(60);
    owner.kill();
  }
  expect(killAt).toBeGreaterThan(10);
  await owner.launch();
  await meet(owner);
  expect(await dealNumbers()).toEqual(oneTo(60));
});

const allowPages = ({ book }, count) =>
  sql`pragma max_page_count = ${sql.lit(count)}`.execute(book.db);

test('fault 15: a save on a full disk fails whole, and works once there is room', async () => {
  const { owner, recordMany, meet, dealNumbers } = await openOffice();
  await allowPages(owner, 1);
  await expect(recordMany(owner, 200)).rejects.toThrow('disk is full');
  await meet(owner);
  expect(await dealNumbers()).toEqual([]);

  await allowPages(owner, 1e6);
  await recordMany(owner, 200);
  await meet(owner);
  expect(await dealNumbers()).toEqual(oneTo(200));
});

test('fault 15: a pull onto a full disk says so, and catches up by itself', async () => {
  const { clock, owner, recordMany, staffPhone } = await openOffice();
  const staff = await staffPhone({ listen: () => () => undefined });
  await allowPages(staff, 1);
  const ids = await recordMany(owner, 200);
  await owner.sync();
  await staff.sync();
  expect(staff.status.trouble).toBe('storage');

  await allowPages(staff, 1e6);
  await clock.advance(1000, staff.network.settled);
  expect(staff.status.trouble).toBeNull();
  expect(await staff.deal(ids[199])).toMatchObject({ dealNo: 200 });
});

test('fault 15: a commit that fails leaves neither the deal nor its change', async () => {
  const { owner, record, meet, dealNumbers } = await openOffice();
  owner.disk.onStatement = (statement) => {
    if (statement === 'commit') throw new Error('disk I/O error');
  };
  await expect(record(owner)).rejects.toThrow('disk I/O error');
  owner.disk.onStatement = null;
  await meet(owner);
  expect(await dealNumbers()).toEqual([]);
});
