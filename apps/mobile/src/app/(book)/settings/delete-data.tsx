export { DeleteDataScreen as default } from '../../../features/account/delete-data-screen';
