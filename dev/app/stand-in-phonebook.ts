import type { Phonebook, PhonebookEntry } from '@dealbook/mobile/src/services/services';
import type { StandInState } from './stand-in-state';

/** Invented people, with numbers spelt in the many ways that real phonebooks have them. */
const PEOPLE: [name: string, firm: string | null, ...numbers: string[]][] = [
  ['Anil Rathi', 'Rathi Dal Mill', '+91 98260 11201'],
  ['Ashok Transport', null, '098930 11202'],
  ['Bhavesh Patel', 'Shree Umiya Ginning', '9825011203', '+91 281 2451204'],
  ['Customer Care', null, '198'],
  ['Deepak Munim', 'Goyal Traders'],
  ['Farhan Sheikh', 'Al Noor Foodstuff, Dubai', '+971 50 123 4567'],
  ['Gopal ji Mandi 🌾', null, '94250-11206'],
  ['Harpreet Singh', 'Gobindgarh Steel Rolling', '0091 98140 11207'],
  ['Kavita Agrawal', 'Agrawal Besan Udyog', '\u202A+91 99770 11208\u202C'],
  ['Mahesh Jain', 'Jain Brothers', '+919827011209', '+91 70000 11210', '0731 2531211'],
  ['Murugan S', 'Sri Lakshmi Venkateswara Modern Rice and Dhall Mills', '91 94430 11212'],
  ['Ramesh Gupta', null, '98765 43210'],
  ['Suresh Kumar', null, '+91 98110 11213', '9811011213'],
  ['रमेश अग्रवाल', 'श्री बालाजी दाल मिल', '+91 94066 11214'],
  ['सुनील माहेश्वरी', null, '९८२६०११२१५'],
  ['જયેશ શાહ', 'શાહ કોટન', '98240 11216'],
];

const ENTRIES = PEOPLE.map(([name, firm, ...numbers], index): PhonebookEntry => ({
  id: String(index),
  name,
  firm,
  numbers,
}));

const LIMITED_STEP = 3;

export function standInPhonebook(state: StandInState): Phonebook {
  let chosen = LIMITED_STEP;
  return {
    requestAccess: () => {
      const { permissionDenied, limitedAccess } = state.read();
      if (permissionDenied) return Promise.resolve('denied');
      return Promise.resolve(limitedAccess ? 'limited' : 'granted');
    },
    entries: () => {
      const { permissionDenied, limitedAccess } = state.read();
      if (permissionDenied) return Promise.reject(new Error('No permission to read contacts'));
      return Promise.resolve(limitedAccess ? ENTRIES.slice(0, chosen) : ENTRIES);
    },
    chooseMore: () => {
      chosen += LIMITED_STEP;
      return Promise.resolve();
    },
    openSettings: () => {
      state.change({ settingsOpened: true });
      return Promise.resolve();
    },
  };
}
