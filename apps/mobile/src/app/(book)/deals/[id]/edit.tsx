export { EditDealScreen as default } from '../../../../features/deal-form/edit-deal-screen';
