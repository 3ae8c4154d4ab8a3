export { WaitScreen as default } from '../../../ui/screen/wait-screen';
