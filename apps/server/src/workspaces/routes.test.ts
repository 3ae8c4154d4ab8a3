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
import { PERSON } from '../../../../test/support/people';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { HOUR } from '../clock';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const user = () => newUser(server);
const newOwner = async () => asOwner(await user());
const outcome = (call) =>
  call.then(
    () => 'done',
    ({ code }) => code,
  );
const redeem = ({ client, userId }, code) =>
  outcome(client.redeemInvite(userId, { ...PERSON, code }));
const memberRows = ({ userId }) =>
  server.db.selectFrom('members').selectAll().where('userId', '=', userId).execute();
const memberId = async (member) => (await memberRows(member))[0].id;

async function tablesMentioning(text) {
  const found = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const mentions = sql`select 1 from ${sql.id(name)} t where strpos(t::text, ${text}) > 0`;
    if ((await mentions.execute(server.db)).rows.length > 0) found.push(name);
  }
  return found;
}

test('an account founds one workspace, even with two requests at once', async () => {
  const founder = await user();
  expect(await founder.client.membership(founder.userId)).toBeNull();
  const outcomes = await Promise.all([asOwner(founder), asOwner(founder)].map(outcome));
  expect(outcomes.sort()).toEqual(['already_in_workspace', 'done']);
  expect(await founder.client.membership(founder.userId)).toMatchObject({ role: 'owner' });
});

describe('an invite', () => {
  test('admits one of two people who enter it at once, however it is typed', async () => {
    const owner = await newOwner();
    const { code } = await owner.client.createInvite(owner);
    const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
    const outcomes = await Promise.all(
      [await user(), await user()].map((who) => redeem(who, typed)),
    );
    expect(outcomes.sort()).toEqual(['done', 'invite_not_valid']);
  });

  test('is not spent on someone who is in a workspace already', async () => {
    const owner = await newOwner();
    const { code } = await owner.client.createInvite(owner);
    expect(await redeem(owner, code)).toBe('already_in_workspace');
    expect(await redeem(await user(), code)).toBe('done');
  });

  test('lapses after 48 hours', async () => {
    const owner = await newOwner();
    const { code } = await owner.client.createInvite(owner);
    server.advanceClock(48 * HOUR);
    expect(await redeem(await user(), code)).toBe('invite_not_valid');
  });

  test('can be guessed at ten times, even in parallel', async () => {
    const guesser = await user();
    const outcomes = await Promise.all(Array.from({ length: 25 }, () => redeem(guesser, '000000')));
    expect(outcomes.filter((code) => code === 'rate_limited')).toHaveLength(15);
  });
});

test('staff can do nothing that is the owner’s, and the owner cannot simply leave', async () => {
  const owner = await newOwner();
  const staff = await asStaff(await user(), owner);
  const [ownerId, staffId] = [await memberId(owner), await memberId(staff)];
  const calls = [
    staff.client.createInvite(staff),
    staff.client.removeMember(staff, staffId),
    staff.client.deleteWorkspace(staff),
    owner.client.removeMember(owner, ownerId),
    owner.client.deleteAccount(owner.userId),
  ];
  expect(await Promise.all(calls.map(outcome))).toEqual(calls.map(() => 'not_allowed'));
});

test('a removed member is told so, and can be invited back as the same member', async () => {
  const owner = await newOwner();
  const staff = await asStaff(await user(), owner);
  const id = await memberId(staff);
  await owner.client.removeMember(owner, id);
  expect(await outcome(pushAs(staff, []))).toBe('member_removed');

  await asStaff(staff, owner);
  expect(await memberRows(staff)).toMatchObject([{ id, status: 'active' }]);
});

test('a leaver’s name stays in every workspace that they were in, and their phone goes', async () => {
  const first = await newOwner();
  const staff = await asStaff(await user(), first);
  await first.client.removeMember(first, await memberId(staff));
  await asStaff(staff, await newOwner());
  await staff.client.deleteAccount(staff.userId);

  const left = { displayName: PERSON.displayName, phone: null, status: 'removed' };
  expect(await memberRows(staff)).toMatchObject([left, left]);
  expect(await outcome(staff.client.membership(staff.userId))).toBe('unauthenticated');
});

test('a deleted workspace leaves only its id, and its staff are told', async () => {
  const owner = await newOwner();
  const staff = await asStaff(await user(), owner);
  const buyer = newBuyer();
  await pushAs(owner, [buyer, newSale(buyer)]);
  const heard = await listenAs(staff);
  expect(await owner.client.isErased(owner)).toBe(false);

  await owner.client.deleteWorkspace(owner);
  expect(await tablesMentioning(owner.workspaceId)).toEqual(['deletedWorkspaces']);
  expect(await tablesMentioning(owner.userId)).toEqual([]);
  expect(await owner.client.isErased(owner)).toBe(true);
  expect(await outcome(pushAs(staff, []))).toBe('workspace_deleted');
  await vi.waitFor(() => expect(heard.at(-1)).toBe('closed'), 20_000);
});
