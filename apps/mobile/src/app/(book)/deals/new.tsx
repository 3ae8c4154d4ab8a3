export { NewDealScreen as default } from '../../../features/deal-form/new-deal-screen';
