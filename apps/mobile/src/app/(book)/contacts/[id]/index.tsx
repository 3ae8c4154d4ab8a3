export { PartyScreen as default } from '../../../../features/contacts/party/party-screen';
