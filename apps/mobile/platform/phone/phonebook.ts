import {
  Contact,
  ContactField,
  ContactsSortOrder,
  requestPermissionsAsync,
  type PartialContactDetails,
} from 'expo-contacts';
import { Linking } from 'react-native';
import type { Phonebook, PhonebookEntry } from '../../src/services/services';

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

type Details = { id: string } & Partial<PartialContactDetails<typeof FIELDS>>;

function filled(text: string | null | undefined): string | null {
  const trimmed = text?.trim() ?? '';
  return trimmed === '' ? null : trimmed;
}

function toEntry({ id, fullName, company, phones }: Details): PhonebookEntry | null {
  const numbers = [...new Set((phones ?? []).flatMap((phone) => filled(phone.number) ?? []))];
  const firm = filled(company);
  const name = filled(fullName) ?? firm ?? numbers[0];
  if (name === undefined) return null;
  return { id, name, firm: firm === name ? null : firm, numbers };
}

export const phonePhonebook: Phonebook = {
  requestAccess: async () => {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  },
  entries: async () => {
    const details = await Contact.getAllDetails(FIELDS, { sortOrder: ContactsSortOrder.GivenName });
    return details.flatMap((contact) => toEntry(contact) ?? []);
  },
  chooseMore: async () => {
    await Contact.presentAccessPicker();
  },
  openSettings: () => Linking.openSettings(),
};
