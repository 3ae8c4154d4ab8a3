import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  asOwner,
  asStaff,
  listenAs,
  newBuyer,
  newSale,
  newUser,
  pushAs,
} from '../../../../test/support/api-user';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { MINUTE } from '../clock';
import { createHead } from './heads';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function mill() {
  const owner = await asOwner(await newUser(server));
  const buyer = newBuyer();
  const { head } = await pushAs(owner, [buyer]);
  return { owner, buyer, head };
}

const numbers = ({ results }) => results.map(({ row }) => row?.dealNo);
const again = (change, op, values = {}) => ({ ...change, id: crypto.randomUUID(), op, values });
const column = (pages, table, field) =>
  pages.flatMap(({ tables }) => tables.find(({ name }) => name === table)?.columns[field] ?? []);
const eventually = (check) => vi.waitFor(check, 20_000);
const READY = { type: 'ready' };

describe('a push', () => {
  test('numbers deals without gaps or twins, however many arrive at once', async () => {
    const { owner, buyer } = await mill();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => pushAs(owner, [newSale(buyer), newSale(buyer)])),
    );
    expect(replies.flatMap(numbers).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test('spends no number on a replay, an edit or a refusal', async () => {
    const { owner, buyer } = await mill();
    const sale = newSale(buyer);
    const first = await pushAs(owner, [sale]);
    expect(await pushAs(owner, [sale])).toEqual(first);
    const changes = [again(sale, 'update', { notes: 'Dry' }), newSale(newBuyer()), newSale(buyer)];
    expect(numbers(await pushAs(owner, changes))).toEqual([1, undefined, 2]);
  });

  test('archives a contact that a deal uses instead of deleting it', async () => {
    const { owner, buyer } = await mill();
    const { results } = await pushAs(owner, [newSale(buyer), again(buyer, 'delete')]);
    expect(results[1].row).toMatchObject({ deleted: false, archived: true });
  });

  test('cannot reach into another workspace', async () => {
    const [ours, theirs] = [await mill(), await mill()];
    const { results } = await pushAs(ours.owner, [
      newSale(theirs.buyer),
      again(theirs.buyer, 'delete'),
    ]);
    expect(results).toMatchObject([{ refusal: 'missing' }, { refusal: 'missing', row: null }]);
    const intruder = { ...ours.owner, workspaceId: theirs.owner.workspaceId };
    await expect(pushAs(intruder, [])).rejects.toMatchObject({ code: 'not_member' });
    expect(await listenAs(intruder)).toEqual(['closed']);
  });

  test('gets lost deals their numbers back only with a head that the server signed', async () => {
    const { owner, buyer } = await mill();
    const [{ row }] = (await pushAs(owner, [newSale(buyer)])).results;
    const offer = (dealNo) => again(newSale(buyer), 'offer', { ...row, dealNo });
    const lostHead = createHead(server, owner.workspaceId, 50);

    await expect(pushAs(owner, [newSale(buyer)], { head: lostHead })).rejects.toMatchObject({
      code: 'rewound',
    });
    expect(numbers(await pushAs(owner, [3, 2, 1].map(offer), { lostHead }))).toEqual([3, 2, 4]);
    expect(
      numbers(await pushAs(owner, [offer(40)], { lostHead: { ...lostHead, version: 51 } })),
    ).toEqual([5]);
  });
});

test('a pull gives each change after the cursor once, in pages', async () => {
  const { owner, buyer, head } = await mill();
  await pushAs(owner, [newSale(buyer), newSale(buyer), newSale(buyer)]);
  const first = await owner.client.pull(owner, { head, cursor: head.version, limit: 2 });
  const second = await owner.client.pull(owner, { head, cursor: first.cursor, limit: 2 });
  expect(first.tables.map(({ name }) => name)).toEqual(['deals']);
  expect(column([first, second], 'deals', 'dealNo').sort()).toEqual([1, 2, 3]);
  expect(second.cursor).toBe(second.head.version);
});

test.each([1, 3, 100])(
  'a restore in pages of %i gives every row, newest deals first',
  async (limit) => {
    const { owner, buyer } = await mill();
    const dates = ['2025-01-02', '2025-03-01', '2024-12-31', '2025-03-01', '2025-03-01'];
    await pushAs(
      owner,
      dates.map((date) => newSale(buyer, date)),
    );
    const pages = [];
    do {
      pages.push(
        await owner.client.restore(owner, { head: null, limit, after: pages.at(-1)?.next ?? null }),
      );
    } while (pages.at(-1).next);

    expect(column(pages, 'deals', 'dealDate')).toEqual(dates.toSorted().reverse());
    expect(column(pages, 'contacts', 'categories')).toEqual([['buyer']]);
    const ids = pages.flatMap(({ tables }) => tables.flatMap(({ columns }) => columns.id));
    expect(new Set(ids).size).toBe(pages[0].total);
  },
);

describe('the socket', () => {
  test('tells of its own workspace’s changes only', async () => {
    const { owner, buyer } = await mill();
    const heard = await listenAs(owner);
    await mill();
    const { head } = await pushAs(owner, [newSale(buyer)]);
    await eventually(() =>
      expect(heard).toEqual([READY, { type: 'change', tables: ['deals'], version: head.version }]),
    );
  });

  test('closes on a removed member without another word', async () => {
    const { owner, buyer } = await mill();
    const staff = await asStaff(await newUser(server), owner);
    const heard = await listenAs(staff);
    const { id } = await server.db
      .selectFrom('members')
      .select('id')
      .where('userId', '=', staff.userId)
      .executeTakeFirst();
    await owner.client.removeMember(owner, id);
    await pushAs(owner, [newSale(buyer)]);
    await eventually(() => expect(heard).toEqual([READY, 'closed']));
  });

  test('closes when the database connections are cut, and works again afterwards', async () => {
    const { owner, buyer } = await mill();
    const before = await listenAs(owner);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`.execute(
      server.db,
    );
    await eventually(() => expect(before).toEqual([READY, 'closed']));

    await eventually(async () => expect(await listenAs(owner)).toEqual([READY]));
    const after = await listenAs(owner);
    await pushAs(owner, [newSale(buyer)]);
    await eventually(() => expect(after).toMatchObject([READY, { type: 'change' }]));
  });

  test('tells nothing once its token has expired', async () => {
    const { owner, buyer } = await mill();
    const heard = await listenAs(owner);
    server.advanceClock(15 * MINUTE);
    await pushAs(owner, [newSale(buyer)]);
    await eventually(() => expect(heard).toEqual([READY, 'closed']));
  });
});
