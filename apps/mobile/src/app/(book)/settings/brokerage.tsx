export { DefaultRatesScreen as default } from '../../../features/brokerage/default-rates-screen';
