import { expect, it, jest } from '@jest/globals';
import { phonePhonebook } from './phonebook';

const mockPhone = { permission: {}, contacts: [] as Record<string, unknown>[] };

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones' },
  ContactsSortOrder: { GivenName: 'givenName' },
  requestPermissionsAsync: async () => mockPhone.permission,
  Contact: {
    getAllDetails: async (fields: string[]) =>
      mockPhone.contacts.map((contact) =>
        Object.fromEntries(['id', ...fields].map((field) => [field, contact[field]])),
      ),
  },
}));

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('reads the permission %j as %s', async (permission, access) => {
  mockPhone.permission = permission;
  expect(await phonePhonebook.requestAccess()).toBe(access);
});

it('makes sense of entries with gaps and repeats', async () => {
  const phones = [{ number: '98260 11201' }, {}, { number: '98260 11201' }, { number: '198' }];
  mockPhone.contacts = [
    { id: '1', fullName: 'अनिल राठी ', company: 'Rathi Dal Mill', phones },
    { id: '2', fullName: null, company: 'Goyal Traders', phones: [] },
    { id: '3', fullName: '', company: '', phones: [{ number: '+919825011203' }] },
    { id: '4', fullName: 'Deepak', company: null, phones: null },
    { id: '5', fullName: null, company: null, phones: [] },
  ];
  expect(await phonePhonebook.entries()).toEqual([
    { id: '1', name: 'अनिल राठी', firm: 'Rathi Dal Mill', numbers: ['98260 11201', '198'] },
    { id: '2', name: 'Goyal Traders', firm: null, numbers: [] },
    { id: '3', name: '+919825011203', firm: null, numbers: ['+919825011203'] },
    { id: '4', name: 'Deepak', firm: null, numbers: [] },
  ]);
});
