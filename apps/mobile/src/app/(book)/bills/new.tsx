export { PreviewScreen as default } from '../../../features/bills/preview-screen';
