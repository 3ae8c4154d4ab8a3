import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { SignInBrowser } from '../../src/services/services';

const RETURN_URL = 'dealbook://social-return';

export const phoneSignInBrowser: SignInBrowser = {
  returnUrl: RETURN_URL,
  open: async (url) => {
    const result = await openAuthSessionAsync(url, RETURN_URL);
    // Android delivers the return as a link, which the router follows whatever the result says.
    // iOS gives it to this call alone.
    if (Platform.OS === 'ios' && result.type === 'success') {
      router.navigate(`/social-return${new URL(result.url).search}`);
    }
  },
};
