import { getRandomValues } from 'expo-crypto';
import { Linking } from 'react-native';
import type { Device } from '../device';
import { systemClock } from '../system-clock';
import { phoneClipboard } from './clipboard';
import { phoneDatabases } from './databases';
import { phoneFiles } from './files';
import { phoneLanguages } from './languages';
import { phoneNetwork } from './network';
import { phonePhonebook } from './phonebook';
import { phoneSecrets } from './secrets';
import { phoneSignInBrowser } from './sign-in-browser';
import { phoneWhatsApp } from './whatsapp';

export function phoneDevice(): Device {
  return {
    secrets: phoneSecrets,
    databases: phoneDatabases,
    clock: systemClock,
    // Not getRandomBytes, which can fall back on Math.random in a development build.
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    network: phoneNetwork,
    phonebook: phonePhonebook,
    whatsApp: phoneWhatsApp,
    clipboard: phoneClipboard,
    dialler: {
      call: async (phone) => {
        await Linking.openURL(`tel:${phone}`);
      },
    },
    files: phoneFiles(),
    signInBrowser: phoneSignInBrowser,
    languages: phoneLanguages,
  };
}
