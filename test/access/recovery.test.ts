import { randomUUID } from 'node:crypto';
import { resolveIdentityUser } from '@dealbook/server/auth/social/identities';
import { recoverAccount } from '@dealbook/server/workspaces/recovery';
import { describe, expect, test } from 'vitest';
import { PERSON, WORKSPACE } from '../support/people';
import { startSite } from './site';

const { server, newPerson, newWorkspace } = await startSite();

/** Deletes the row without a tombstone, as a restore from an older backup does. */
const loseRow = (table, id) => server.db.deleteFrom(table).where('id', '=', id).execute();

async function signInAgain({ email }) {
  const { sessionToken: token } = await server.signIn(email);
  return { post: async (path, body) => (await server.request('POST', path, { token, body })).body };
}

const postAccountRecovery = (caller, lostUserId) =>
  caller.post('/v1/account/recover', { lostUserId });

const postWorkspaceRecovery = (caller, workspace) =>
  caller.post('/v1/workspaces/recover', { ...PERSON, workspace });

describe('a lost user id', () => {
  test('is refused to another address', async () => {
    const { userId } = await newPerson();
    await loseRow('users', userId);
    expect((await postAccountRecovery(await newPerson(), userId)).error).toBe('not_allowed');
  });

  test('is recovered by a social identity that has no address', async () => {
    const identity = {
      issuer: 'https://issuer.example',
      subject: randomUUID(),
      provenEmail: null,
      revocableToken: null,
    };
    const signIn = () => resolveIdentityUser(server, 'apple', identity);
    const lostUserId = await signIn();
    await loseRow('users', lostUserId);
    await recoverAccount(server, await signIn(), lostUserId);
    expect(await signIn()).toBe(lostUserId);
  });

  test('is refused while the new account is in a workspace', async () => {
    const person = await newPerson();
    await loseRow('users', person.userId);
    const caller = await signInAgain(person);
    await caller.post('/v1/workspaces', WORKSPACE);
    expect((await postAccountRecovery(caller, person.userId)).error).toBe('already_in_workspace');
  });

  test('invalidates the session tokens of the id that it replaces', async () => {
    const person = await newPerson();
    await loseRow('users', person.userId);
    const caller = await signInAgain(person);
    expect(await postAccountRecovery(caller, person.userId)).toEqual({ done: true });
    expect((await caller.post(`/v1/workspaces/${randomUUID()}/invites`)).error).toBe(
      'unauthenticated',
    );
  });
});

test('the user id of staff who deleted their account is not recovered', async () => {
  const staff = await (await newWorkspace()).newStaff();
  await server.request('DELETE', '/v1/account', staff);
  const caller = await signInAgain(staff);
  expect((await postAccountRecovery(caller, staff.userId)).error).toBe('not_allowed');
});

describe('a lost workspace', () => {
  async function loseWorkspace() {
    const { membership, owner, newStaff } = await newWorkspace();
    const staff = await newStaff();
    await loseRow('workspaces', membership.workspace.id);
    return { workspace: membership.workspace, owner, staff };
  }

  test('is refused to its staff', async () => {
    const { workspace, staff } = await loseWorkspace();
    expect((await postWorkspaceRecovery(staff, workspace)).error).toBe('not_allowed');
  });

  test('is refused to staff who name themselves as its owner', async () => {
    const { workspace, staff } = await loseWorkspace();
    const forged = { ...workspace, ownerUserId: staff.userId };
    expect((await postWorkspaceRecovery(staff, forged)).error).toBe('not_allowed');
  });

  test.each([
    ['id', randomUUID()],
    ['name', 'Other'],
    ['ownerRole', 'seller'],
    ['createdAt', 1],
  ])('is refused to its owner with another %s', async (field, value) => {
    const { workspace, owner } = await loseWorkspace();
    const forged = { ...workspace, [field]: value };
    expect((await postWorkspaceRecovery(owner, forged)).error).toBe('not_allowed');
  });

  test('is recovered once by two concurrent requests', async () => {
    const { workspace, owner } = await loseWorkspace();
    const replies = await Promise.all([1, 2].map(() => postWorkspaceRecovery(owner, workspace)));
    expect(replies.map(({ error }) => error ?? 'done').sort()).toEqual([
      'already_in_workspace',
      'done',
    ]);
  });
});

test('a deleted workspace is not recovered', async () => {
  const { membership, owner, path } = await newWorkspace();
  await owner.post(`${path}/delete_workspace`);
  await postAccountRecovery(await signInAgain(owner), owner.userId);
  const reply = await postWorkspaceRecovery(await signInAgain(owner), membership.workspace);
  expect(reply.error).toBe('workspace_deleted');
});
