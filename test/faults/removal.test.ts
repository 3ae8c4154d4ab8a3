import { listMembers } from '@dealbook/book/workspace/members';
import { expect, test } from 'vitest';
import { openOffice, until } from './office';

/** A staff phone with one unsent deal, which has yet to hear that its user was removed. */
async function removedWhileOffline() {
  const { owner, record, staffPhone } = await openOffice();
  const staff = await staffPhone();
  staff.goOffline();
  await record(staff, { item: 'Unsent toor' });
  await owner.sync();
  const member = (await listMembers(owner.book)).find(({ role }) => role === 'staff');
  await owner.client.removeMember(owner.book.scope, member.id);
  return { staff, record };
}

const unsentItems = ({ state }) => state.removal.unsentDeals.map(({ item }) => item).sort();

test('a removed member is wiped on the word of the server, and keeps the unsent deals to copy', async () => {
  const { staff } = await removedWhileOffline();
  await staff.goOnline();
  await until(() => expect(staff.state.name).toBe('removed'));
  await staff.restart();
  expect(staff.disk.bookFiles()).toEqual([]);
  expect(staff.state.removal.unsentDeals).toMatchObject([
    { item: 'Unsent toor', parties: { seller: { name: 'Malwa Agro' } } },
  ]);
  await staff.session.acknowledgeRemoval();
  expect(staff.state.name).toBe('onboarding');
});

test('every deal that is saved while the removal arrives is among those to copy', async () => {
  const { staff, record } = await removedWhileOffline();
  const form = { book: staff.book };
  const saved = ['Unsent toor'];
  let saving;
  staff.disk.onStatement = (statement) => {
    // The unsent deals are being listed.
    if (!statement.includes('from "deals" where "version" = ?')) return;
    saving ??= record(form, { item: 'Urad' }).then(
      () => saved.push('Urad'),
      () => undefined,
    );
  };
  await staff.goOnline();
  await until(() => expect(staff.state.name).toBe('removed'));
  expect(saving).toBeDefined();
  await saving;
  expect(unsentItems(staff)).toEqual(saved);
});

test('a removal that meets a full disk says so, and goes through once there is room', async () => {
  const { staff } = await removedWhileOffline();
  staff.disk.onStatement = (statement, [, entry]) => {
    if (statement.includes('insert into books') && entry.includes('Unsent toor')) {
      throw new Error('database or disk is full');
    }
  };
  const shown = [];
  staff.session.state.subscribe(() => shown.push(staff.state.name));
  await staff.goOnline();
  await until(() => expect(shown).toContain('failed'));
  expect(shown).toEqual(['starting', 'failed']);

  staff.disk.onStatement = null;
  await staff.session.resume();
  await until(() => expect(unsentItems(staff)).toEqual(['Unsent toor']));
});

test("deleting a workspace reaches the staff's phones and the owner's other ones", async () => {
  const { owner, email, newPhone, staffPhone } = await openOffice();
  const [staff, other] = [await staffPhone(), await newPhone()];
  await other.signIn(email);
  await other.sync();
  await owner.session.deleteMyData();
  await until(() => {
    expect([owner, staff, other].flatMap(({ disk }) => disk.bookFiles())).toEqual([]);
    expect([owner, staff, other].map(({ state }) => state.name)).toEqual([
      'signed_out',
      'removed',
      'signed_out',
    ]);
  });
});

test('staff who delete their account leave no book on their other phones', async () => {
  const { newPhone, staffPhone } = await openOffice();
  const [staff, other] = [await staffPhone(), await newPhone()];
  await other.signIn(staff.state.account.email);
  await other.sync();
  await staff.session.deleteMyData();
  await until(() => expect([other.state.name, other.disk.bookFiles()]).toEqual(['signed_out', []]));
});
