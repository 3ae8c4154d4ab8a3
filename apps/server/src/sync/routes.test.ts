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

async function createWorkspaceWithBuyer() {
  const owner = await asOwner(await newUser(server));
  const buyer = newBuyer();
  await pushAs(owner, [buyer]);
  return { owner, buyer };
}

const getDealNumbers = ({ results }) => results.map(({ row }) => row?.dealNo);
const deriveChange = (change, op, values = {}) => ({
  ...change,
  id: crypto.randomUUID(),
  op,
  values,
});
const waitUntil = (check) => vi.waitFor(check, 20_000);
const READY = { type: 'ready' };

describe('a push', () => {
  test('numbers deals without gaps or twins, however many arrive at once', async () => {
    const { owner, buyer } = await createWorkspaceWithBuyer();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => pushAs(owner, [newSale(buyer), newSale(buyer)])),
    );
    expect(replies.flatMap(getDealNumbers).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test('assigns no number to a replay, an edit or a refusal', async () => {
    const { owner, buyer } = await createWorkspaceWithBuyer();
    const sale = newSale(buyer);
    const first = await pushAs(owner, [sale]);
    expect(await pushAs(owner, [sale])).toEqual(first);
    const changes = [
      deriveChange(sale, 'update', { notes: 'Dry' }),
      newSale(newBuyer()),
      newSale(buyer),
    ];
    expect(getDealNumbers(await pushAs(owner, changes))).toEqual([1, undefined, 2]);
  });

  test('archives a contact that a deal uses instead of deleting it', async () => {
    const { owner, buyer } = await createWorkspaceWithBuyer();
    const { results } = await pushAs(owner, [newSale(buyer), deriveChange(buyer, 'delete')]);
    expect(results[1].row).toMatchObject({ deleted: false, archived: true });
  });

  test('gets lost deals their numbers back only with a head that the server signed', async () => {
    const { owner, buyer } = await createWorkspaceWithBuyer();
    const [{ row }] = (await pushAs(owner, [newSale(buyer)])).results;
    const offer = (dealNo) => deriveChange(newSale(buyer), 'offer', { ...row, dealNo });
    const lostHead = createHead(server, owner.workspaceId, 50);

    await expect(pushAs(owner, [newSale(buyer)], { head: lostHead })).rejects.toMatchObject({
      code: 'rewound',
    });
    expect(getDealNumbers(await pushAs(owner, [3, 2, 1].map(offer), { lostHead }))).toEqual([
      3, 2, 4,
    ]);
    expect(
      getDealNumbers(await pushAs(owner, [offer(40)], { lostHead: { ...lostHead, version: 51 } })),
    ).toEqual([5]);
  });
});

describe('the socket', () => {
  test('closes on a removed member without another word', async () => {
    const { owner, buyer } = await createWorkspaceWithBuyer();
    const staff = await asStaff(await newUser(server), owner);
    const events = await listenAs(staff);
    const { id } = await server.db
      .selectFrom('members')
      .select('id')
      .where('userId', '=', staff.userId)
      .executeTakeFirst();
    await owner.client.removeMember(owner, id);
    await pushAs(owner, [newSale(buyer)]);
    await waitUntil(() => expect(events).toEqual([READY, 'closed']));
  });

  test('closes when the database connections are cut, and works again afterwards', async () => {
    const { owner, buyer } = await createWorkspaceWithBuyer();
    const before = await listenAs(owner);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`.execute(
      server.db,
    );
    await waitUntil(() => expect(before).toEqual([READY, 'closed']));

    await waitUntil(async () => expect(await listenAs(owner)).toEqual([READY]));
    const after = await listenAs(owner);
    await pushAs(owner, [newSale(buyer)]);
    await waitUntil(() => expect(after).toMatchObject([READY, { type: 'change' }]));
  });

  test('tells nothing once its token has expired', async () => {
    const { owner, buyer } = await createWorkspaceWithBuyer();
    const events = await listenAs(owner);
    server.advanceClock(15 * MINUTE);
    await pushAs(owner, [newSale(buyer)]);
    await waitUntil(() => expect(events).toEqual([READY, 'closed']));
  });
});
