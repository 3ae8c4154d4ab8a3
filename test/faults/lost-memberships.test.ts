import {
  hasUnofferedRows,
  recoverWorkspace,
  rejoinWorkspace,
} from '@dealbook/book/session/recovery';
import { findRow } from '@dealbook/book/store/read-rows';
import { listMembers } from '@dealbook/book/workspace/members';
import { readProfile } from '@dealbook/book/workspace/profile';
import { templatesTable } from '@dealbook/domain/templates/template';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import { describe, expect, test } from 'vitest';
import { addParties } from '../support/entries';
import { newEmail, PERSON, STAFF, WORKSPACE } from '../support/people';
import { loseReply } from '../support/phone-network';
import { backUp } from './back-up';
import { openOffice, until } from './office';

/** The restored server refuses the tokens that were issued after the backup. */
async function signInAgain(phone) {
  const { email } = phone.state.account;
  await phone.goOnline();
  await until(() => expect(phone.state.name).toBe('signed_out'));
  await phone.signIn(email);
  expect(phone.state.name).toBe('open');
  await phone.sync();
}

async function rejoin(staff, owner) {
  const { code } = await owner.client.createInvite(owner.book.scope);
  await rejoinWorkspace(staff.state, staff.client, { ...STAFF, code });
}

async function removeStaff(owner) {
  await owner.sync();
  const member = (await listMembers(owner.book)).find(({ role }) => role === 'staff');
  await owner.client.removeMember(owner.book.scope, member.id);
}

describe('a workspace created after the backup', () => {
  /** `restoreBackup` takes the owner offline and loses the account, the workspace and its deal. */
  async function createNewerWorkspace() {
    const office = await openOffice();
    const putBack = await backUp(office);
    const owner = await office.newPhone();
    await owner.signIn(newEmail());
    await owner.session.createWorkspace(WORKSPACE);
    const parties = await addParties(owner.book);
    const record = (phone) => office.record(phone, parties);
    await record(owner);
    await owner.sync();
    await office.clock.advance(1000);
    function restoreBackup() {
      owner.goOffline();
      return putBack();
    }
    return { ...office, owner, email: owner.state.account.email, record, restoreBackup };
  }

  test('opens after a new sign-in, says that the server lost it, and refuses no change', async () => {
    const { owner, record, restoreBackup } = await createNewerWorkspace();
    await restoreBackup();
    await record(owner);
    await signInAgain(owner);
    expect(owner.status).toMatchObject({ trouble: 'not_member', pending: 1, refused: 0 });
  });

  test('is recovered with its synced and unsent deals', async () => {
    const { owner, record, restoreBackup, meet, dealNumbers } = await createNewerWorkspace();
    await restoreBackup();
    const unsentId = await record(owner);
    await signInAgain(owner);
    await recoverWorkspace(owner.state, owner.client, PERSON);

    expect(owner.status).toMatchObject({ trouble: null, pending: 0, refused: 0 });
    expect(await dealNumbers(owner)).toEqual([1, 2]);
    expect(await owner.deal(unsentId)).toMatchObject({ dealNo: 2 });
    await meet(owner);
  });

  test('is recovered with its edited profile and template', async () => {
    const { owner, restoreBackup, meet } = await createNewerWorkspace();
    const { id } = await owner.book.db.selectFrom('templates').select('id').executeTakeFirst();
    const readTemplate = () => findRow(owner.book.db, templatesTable, id);
    const [profile, template] = [await readProfile(owner.book), await readTemplate()];
    await owner.book.write(async (writer) => {
      await writer.update(profilesTable, profile, { firmName: 'Shah & Sons' });
      await writer.update(templatesTable, template, { body: 'Sauda {dealNo}' });
    });
    await owner.sync();
    await restoreBackup();
    await signInAgain(owner);
    await recoverWorkspace(owner.state, owner.client, PERSON);

    await meet(owner);
    expect(await readProfile(owner.book)).toMatchObject({ firmName: 'Shah & Sons' });
    expect(await readTemplate()).toMatchObject({ body: 'Sauda {dealNo}' });
  });

  test('is recovered although its owner first signed in on a device without the book', async () => {
    const { owner, email, newPhone, restoreBackup, dealNumbers } = await createNewerWorkspace();
    await restoreBackup();
    await (await newPhone()).signIn(email);
    await signInAgain(owner);
    await recoverWorkspace(owner.state, owner.client, PERSON);
    expect(await dealNumbers(owner)).toEqual([1]);
  });

  test('is recovered although the reply to the recovery request is lost', async () => {
    const { owner, restoreBackup, dealNumbers } = await createNewerWorkspace();
    await restoreBackup();
    await signInAgain(owner);
    owner.network.once('recover', loseReply);
    await expect(recoverWorkspace(owner.state, owner.client, PERSON)).rejects.toThrow();
    await until(async () => expect(await dealNumbers(owner)).toEqual([1]));
  });

  test('counts as not backed up until its last row has been offered', async () => {
    const { owner, restoreBackup } = await createNewerWorkspace();
    await restoreBackup();
    await signInAgain(owner);
    owner.network.onRequest = (request, forward) =>
      request.body?.lostHead ? loseReply(request, forward) : forward(request);
    await recoverWorkspace(owner.state, owner.client, PERSON);
    expect([owner.status.trouble, await hasUnofferedRows(owner.state)]).toEqual(['offline', true]);

    owner.network.onRequest = null;
    await owner.sync();
    expect(await hasUnofferedRows(owner.state)).toBe(false);
  });

  test('stays closed to another address that signs in on its device', async () => {
    const { owner, restoreBackup } = await createNewerWorkspace();
    await restoreBackup();
    await owner.goOnline();
    await until(() => expect(owner.state.name).toBe('signed_out'));
    await owner.signIn(newEmail());
    expect(owner.state.name).toBe('onboarding');
  });
});

describe('staff who joined after the backup', () => {
  /** The staff phone holds the only copy of one synced deal and one unsent deal. */
  async function loseStaff() {
    const office = await openOffice();
    const putBack = await backUp(office);
    const staff = await office.staffPhone();
    await office.owner.sync();
    office.owner.goOffline();
    const dealIds = [await office.record(staff)];
    await staff.sync();
    staff.goOffline();
    dealIds.push(await office.record(staff));
    await putBack();
    await office.owner.goOnline();
    await signInAgain(staff);
    return { ...office, staff, dealIds };
  }

  test('are told that the server lost their membership', async () => {
    const { staff } = await loseStaff();
    expect(staff.status).toMatchObject({ trouble: 'not_member', pending: 1, refused: 0 });
  });

  test('deliver every deal once they are invited again', async () => {
    const { owner, staff, dealIds, meet } = await loseStaff();
    await rejoin(staff, owner);
    await meet(staff, owner);
    const createdBy = staff.book.scope.userId;
    expect(await Promise.all(dealIds.map(owner.deal))).toMatchObject([
      { dealNo: 1, createdBy },
      { dealNo: 2, createdBy },
    ]);
  });
});

describe('a removal', () => {
  test('in the backup does not wipe staff who rejoined after it', async () => {
    const office = await openOffice();
    const { clock, owner, record, meet, dealNumbers } = office;
    const staff = await office.staffPhone();
    staff.goOffline();
    await removeStaff(owner);
    const putBack = await backUp(office);
    await clock.advance(1000);
    const otherPhone = await office.newPhone();
    await otherPhone.signIn(staff.state.account.email);
    const { code } = await owner.client.createInvite(owner.book.scope);
    await otherPhone.session.joinWorkspace({ ...STAFF, code });
    await meet(staff);
    staff.goOffline();
    await record(staff);
    await putBack();

    await staff.goOnline();
    expect(staff.status.trouble).toBe('not_member');
    await rejoin(staff, owner);
    expect(await dealNumbers()).toEqual([1]);
  });

  test('made after the restore wipes staff whose phone is ahead of the backup', async () => {
    const office = await openOffice();
    const { clock, owner, record, meet } = office;
    const staff = await office.staffPhone();
    const putBack = await backUp(office);
    await record(staff);
    await meet(staff);
    staff.goOffline();
    await putBack();
    await clock.advance(1000);
    await removeStaff(owner);

    await staff.goOnline();
    await until(() => expect([staff.state.name, staff.disk.bookFiles()]).toEqual(['removed', []]));
  });
});
