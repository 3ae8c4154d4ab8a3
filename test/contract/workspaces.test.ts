import { listMembers } from '@dealbook/book/workspace/members';
import { readProfile } from '@dealbook/book/workspace/profile';
import { expect, test } from 'vitest';
import { PERSON, WORKSPACE } from '../support/people';
import { describeContract, expectRefusal } from './backends';

describeContract(({ clock, signIn, ownerBook, staffBook }) => {
  test('an account is in no workspace at first, and in one at most', async () => {
    const { client, userId } = await signIn();
    expect(await client.membership(userId)).toBeNull();
    const membership = await client.createWorkspace(userId, WORKSPACE);
    expect(membership).toMatchObject({
      userId,
      role: 'owner',
      workspace: { name: WORKSPACE.name, ownerRole: 'broker' },
    });
    expect(await client.membership(userId)).toEqual(membership);
    await expectRefusal(client.createWorkspace(userId, WORKSPACE), 'already_in_workspace');
  });

  test('a new workspace has its owner, its profile and four templates', async () => {
    const book = await ownerBook();
    expect(await listMembers(book)).toMatchObject([{ ...PERSON, role: 'owner', status: 'active' }]);
    expect(await readProfile(book)).toMatchObject({
      firmName: WORKSPACE.name,
      phone: PERSON.phone,
    });
    expect(await book.db.selectFrom('templates').select('kind').distinct().execute()).toHaveLength(
      4,
    );
  });

  test('an invite works once, in any letter case, for 48 hours', async () => {
    const { client, scope } = await ownerBook();
    const [used, unused] = [await client.createInvite(scope), await client.createInvite(scope)];
    const redeem = async (code) => {
      const guest = await signIn();
      return guest.client.redeemInvite(guest.userId, { ...PERSON, code });
    };
    expect(used.code).toHaveLength(6);
    await clock.advance(48 * 3_600_000 - 1);
    expect(await redeem(used.code.toLowerCase())).toMatchObject({ role: 'staff' });
    await expectRefusal(redeem(used.code), 'invite_not_valid');
    await clock.advance(1);
    await expectRefusal(redeem(unused.code), 'invite_not_valid');
  });

  test('an invite to another workspace than the expected one is not valid', async () => {
    const [owner, other] = [await ownerBook(), await ownerBook()];
    const { code } = await owner.client.createInvite(owner.scope);
    const { client, userId } = await signIn();
    const redeemFor = ({ scope: { workspaceId } }) =>
      client.redeemInvite(userId, { ...PERSON, code, workspaceId });
    await expectRefusal(redeemFor(other), 'invite_not_valid');
    expect(await redeemFor(owner)).toMatchObject({ role: 'staff' });
  });

  test('an invite is not consumed by an account that is already in a workspace', async () => {
    const { client, scope } = await ownerBook();
    const redemption = { ...PERSON, code: (await client.createInvite(scope)).code };
    await expectRefusal(client.redeemInvite(scope.userId, redemption), 'already_in_workspace');
    const guest = await signIn();
    expect(await guest.client.redeemInvite(guest.userId, redemption)).toMatchObject({
      role: 'staff',
    });
  });

  test('the owner cannot be removed', async () => {
    const owner = await ownerBook();
    const [{ id }] = await listMembers(owner);
    await expectRefusal(owner.client.removeMember(owner.scope, id), 'not_allowed');
  });

  test('staff may not invite, remove or delete, and a stranger may not read', async () => {
    const owner = await ownerBook();
    const { client, scope } = await staffBook(owner);
    const [{ id }] = await listMembers(owner);
    await expectRefusal(client.createInvite(scope), 'not_allowed');
    await expectRefusal(client.removeMember(scope, id), 'not_allowed');
    await expectRefusal(client.deleteWorkspace(scope), 'not_allowed');
    const stranger = await signIn();
    const page = { head: null, after: null, limit: 10 };
    await expectRefusal(
      stranger.client.restore({ ...scope, userId: stranger.userId }, page),
      'not_member',
    );
  });

  test('a removed member is told so, and can be invited back', async () => {
    const owner = await ownerBook();
    const staff = await staffBook(owner);
    const member = (await listMembers(staff)).find(({ role }) => role === 'staff');
    await owner.client.removeMember(owner.scope, member.id);
    await expectRefusal(staff.sync(), 'member_removed');
    expect(await staff.client.membership(member.userId)).toBeNull();

    const { code } = await owner.client.createInvite(owner.scope);
    await staff.client.redeemInvite(member.userId, { ...PERSON, code });
    await staff.sync();
    expect(await listMembers(staff)).toMatchObject([{ status: 'active' }, { status: 'active' }]);
    expect((await listMembers(staff)).map(({ id }) => id)).toContain(member.id);
  });

  test('a leaver leaves a name and no phone, and an owner cannot leave', async () => {
    const owner = await ownerBook();
    const { client, scope } = await staffBook(owner);
    await client.deleteAccount(scope.userId);
    await owner.sync();
    expect(await listMembers(owner)).toContainEqual(
      expect.objectContaining({ ...PERSON, phone: null, status: 'removed' }),
    );
    await expectRefusal(owner.client.deleteAccount(owner.scope.userId), 'not_allowed');
  });

  test('a deleted workspace says so to its staff and to anyone who knows its id', async () => {
    const owner = await ownerBook();
    const staff = await staffBook(owner);
    const { client, scope } = owner;
    expect(await client.isErased(scope)).toBe(false);
    await client.deleteWorkspace(scope);
    expect(await client.isErased(scope)).toBe(true);
    await expectRefusal(staff.sync(), 'workspace_deleted');
  });

  test("a member's book is erased by deleting the account, and by nothing less", async () => {
    const owner = await ownerBook();
    const { client, scope } = await staffBook(owner);
    await owner.sync();
    const member = (await listMembers(owner)).find(({ role }) => role === 'staff');
    await owner.client.removeMember(owner.scope, member.id);
    expect(await client.isErased(scope)).toBe(false);
    expect(await client.isErased({ ...scope, userId: owner.newId() })).toBe(false);
    await client.deleteAccount(scope.userId);
    expect(await client.isErased(scope)).toBe(true);
    expect(await client.isErased(owner.scope)).toBe(false);
  });
});
