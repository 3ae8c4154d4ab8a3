export { SendAllScreen as default } from '../../../features/sharing/send-all-screen';
