import { fork } from 'node:child_process';
import { once } from 'node:events';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openOffice, until } from './office';

/** Makes a push of a deal in `Slow` wait inside its transaction, once the deal is written. */
async function holdSlowDeals({ database }) {
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`
    create function hold() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock(14); return null; end';
    create trigger hold after insert on deals for each row when (new.item = 'Slow')
      execute function hold();
    select pg_advisory_lock(14)`);
  const others =
    'from pg_stat_activity where datname = current_database() and pid != pg_backend_pid()';
  return {
    untilWaiting: (count) =>
      until(async () => {
        expect((await client.query(`select ${others} and wait_event_type = 'Lock'`)).rowCount).toBe(
          count,
        );
      }),
    cutConnections: () => client.query(`select pg_terminate_backend(pid, 10000) ${others}`),
    release: () => client.query('select pg_advisory_unlock(14)'),
  };
}

test('fault 2: a pull cannot get ahead of a transaction that has yet to commit', async () => {
  const office = await openOffice();
  const { owner, record, staffPhone, meet } = office;
  const [quick, reader] = [await staffPhone(), await staffPhone()];
  const held = await holdSlowDeals(office);
  const slowDeal = await record(owner, { item: 'Slow' });
  await held.untilWaiting(1);
  const quickDeal = await record(quick);
  await held.untilWaiting(2);

  await reader.sync();
  expect(reader.status.trouble).toBeNull();
  expect(await reader.deal(quickDeal)).toBeNull();
  await held.release();
  await meet(owner, quick, reader);
  expect([await reader.deal(slowDeal), await reader.deal(quickDeal)]).toMatchObject([
    { dealNo: 1 },
    { dealNo: 2 },
  ]);
});

test('fault 14: a server that is killed during a push loses no deal and no number', async () => {
  const office = await openOffice();
  const { server, database, owner, record, meet, dealNumbers } = office;
  const held = await holdSlowDeals(office);
  await office.restartServer(async () => {
    const script = new URL('server-process.ts', import.meta.url);
    const child = fork(script, [database.url, new URL(server.url).port], {
      execArgv: ['--import', 'tsx'],
    });
    onTestFinished(() => child.kill('SIGKILL'));
    await once(child, 'message');
    await record(owner, { item: 'Slow' });
    await held.untilWaiting(1);
    child.kill('SIGKILL');
    await once(child, 'exit');
    await held.release();
    await owner.sync();
  });
  expect(owner.status).toMatchObject({ trouble: 'offline', pending: 1 });
  expect(await dealNumbers()).toEqual([]);
  await meet(owner);
  expect(await dealNumbers()).toEqual([1]);
});

test('fault 14: when all its database connections are cut, the server recovers and tells phones again', async () => {
  const office = await openOffice();
  const { clock, owner, record, staffPhone, dealNumbers } = office;
  const staff = await staffPhone();
  const held = await holdSlowDeals(office);
  const during = await record(owner, { item: 'Slow' });
  await held.untilWaiting(1);
  await held.cutConnections();
  await held.release();

  await until(async () => {
    await clock.advance(1000, () => owner.network.settled().then(staff.network.settled));
    expect(await staff.deal(during)).toMatchObject({ dealNo: 1 });
  });
  const events = [];
  const listen = () =>
    staff.client.listen(staff.book.scope, {
      onEvent: ({ type }) => events.push(type),
      onClose: () => events.push('closed'),
    });
  onTestFinished(listen());
  await until(() => {
    if (events.at(-1) === 'closed') events.push(listen());
    expect(events).toContain('ready');
  });
  await record(owner);
  await until(() => expect(events).toContain('change'));
  expect(await dealNumbers()).toEqual([1, 2]);
});
