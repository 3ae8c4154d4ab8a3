export { SocialReturnScreen as default } from '../features/sign-in/social-return-screen';
