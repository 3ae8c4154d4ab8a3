export { ToSendScreen as default } from '../../../features/sharing/to-send-screen';
