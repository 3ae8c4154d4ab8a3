export { OpeningScreen as default } from '../../../../features/receipts/opening-screen';
