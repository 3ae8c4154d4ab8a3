import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  asOwner,
  asStaff,
  newBuyer,
  newSale,
  newUser,
  pushAs,
} from '../../../../test/support/api-user';
import { PERSON } from '../../../../test/support/people';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';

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

  test('can be guessed at ten times, even in parallel', async () => {
    const guesser = await user();
    const outcomes = await Promise.all(Array.from({ length: 25 }, () => redeem(guesser, '000000')));
    expect(outcomes.filter((code) => code === 'rate_limited')).toHaveLength(15);
  });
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

test('a deleted workspace leaves only its id', async () => {
  const owner = await newOwner();
  await asStaff(await user(), owner);
  const buyer = newBuyer();
  await pushAs(owner, [buyer, newSale(buyer)]);

  await owner.client.deleteWorkspace(owner);
  expect(await tablesMentioning(owner.workspaceId)).toEqual(['deletedWorkspaces']);
  expect(await tablesMentioning(owner.userId)).toEqual([]);
});
