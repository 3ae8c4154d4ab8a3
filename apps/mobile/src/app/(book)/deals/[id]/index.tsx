export { DealScreen as default } from '../../../../features/deals/detail/deal-screen';
