export { RemovedScreen as default } from '../features/session/removed-screen';
