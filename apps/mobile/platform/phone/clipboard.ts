import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../../src/services/services';

export const phoneClipboard: Clipboard = {
  copy: async (text) => {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
};
