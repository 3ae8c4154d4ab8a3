import { NativeModules } from 'react-native';

/** The phone as react-native-share's native half sees it. Import this before the library. */
export const phone = {
  packages: [] as string[],
  opened: [] as unknown[],
  sharedFiles: [] as { uri: string; type: string }[],
};

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  isPackageInstalled: async (name: string) => phone.packages.includes(name),
  // For a missing app it opens the store, and still reports success.
  shareSingle: async (options: { social: string }) => {
    const name = options.social === 'whatsapp' ? 'com.whatsapp' : 'com.whatsapp.w4b';
    phone.opened.push(phone.packages.includes(name) ? options : 'the store');
    return { success: true };
  },
  // Android can report a cancel after a real share.
  open: async ({ url, urls, type }: { url?: string; urls: string[]; type: string }) => {
    phone.sharedFiles.push({ uri: url ?? urls[0], type });
    return { success: false, message: 'CANCELED' };
  },
};
