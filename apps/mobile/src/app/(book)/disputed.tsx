export { DisputedScreen as default } from '../../features/sharing/disputed-screen';
