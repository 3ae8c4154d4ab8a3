export { PhonebookScreen as default } from '../../../features/contacts/phonebook-screen';
