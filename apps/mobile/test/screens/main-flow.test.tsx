import { expectSound, launch, phoneServices, settle } from './phone-app';
import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { localAccount } from '../../../../dev/stand-ins/local-auth';
import { phone } from '../fake-native-share';

async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await settle();
  expectSound(`after ${name}`);
}

async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await settle();
  }
}

async function addParty(side: string, Name: string, Phone: string) {
  await press(new RegExp(`^${side}: `));
  await press('New contact');
  await fill({ Name, Phone });
  await press('Save contact');
}

async function signIn(services, email: string) {
  launch(services);
  await fill({ 'E-mail': email });
  await press('Send code');
  await fill({ '6-digit code': services.codes[0] });
}

it('a new broker signs in, records 500 bags of chana and hands the deal to WhatsApp', async () => {
  phone.packages = ['com.whatsapp'];
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  const services = phoneServices();
  await signIn(services, 'ramesh@example.com');
  await press(/^Broker/, 'radio');
  await fill({
    'Business name': 'Sharma Brokers',
    'Your name': 'Ramesh',
    'Phone number': '98260 11111',
  });
  await press('Create workspace');

  await press(/^Create/);
  await addParty('Seller', 'Malwa Agro', '98260 12345');
  await addParty('Buyer', 'Shree Ganesh Dal Mill', '98765 43210');
  await fill({ Item: 'Chana', Quantity: '500', 'Weight per bag': '50', Rate: '5,850' });
  await press('Save');
  expect(screen.getByText('₹14,62,500')).toBeVisible();
  expect(screen.getByText('Deal #1')).toBeVisible();

  await press('Share with Shree Ganesh Dal Mill');
  await press('Send on WhatsApp');
  const link = new URL(jest.mocked(Linking.openURL).mock.calls[0][0]);
  expect(link.protocol).toMatch(/^whatsapp/);
  expect(link.searchParams.get('phone')).toBe('919876543210');
  expect(link.searchParams.get('text')).toContain('Total: ₹14,62,500');
  expect(screen.getByText(/^Sent/)).toBeVisible();
});

it('staff join by a code, and see "Access removed" once the owner removes them', async () => {
  const services = phoneServices();
  const client = services.syncClient;
  const { userId } = localAccount('owner@example.com');
  const owner = { displayName: 'Ramesh', phone: '+919000000001' };
  const { workspace } = await client.createWorkspace(userId, {
    ...owner,
    name: 'Sharma Mills',
    ownerRole: 'seller',
  });
  const scope = { userId, workspaceId: workspace.id };
  const { code } = await client.createInvite(scope);

  await signIn(services, 'sunil@example.com');
  await press(/^Join a workspace/);
  await fill({ 'Invite code': code, 'Your name': 'Sunil', 'Phone number': '90000 00002' });
  await press('Join');
  expect(screen.getByText('No deals yet')).toBeVisible();

  const book = await services.databases.open(
    `book-${localAccount('sunil@example.com').userId}-${workspace.id}`,
  );
  const [staff] = await book.execute("select id from members where role = 'staff'", []);
  await book.close();
  await act(() => client.removeMember(scope, staff.id));
  await settle();
  expect(screen.getByText('Access removed')).toBeVisible();
  expectSound('after the removal');
});
