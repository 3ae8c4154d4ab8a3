export { CollectScreen as default } from '../../../features/receipts/collect-screen';
