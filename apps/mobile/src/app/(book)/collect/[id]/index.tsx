export { AccountScreen as default } from '../../../../features/receipts/account-screen';
