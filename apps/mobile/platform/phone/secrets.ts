import type { SecretStore } from '@dealbook/book/ports/auth-provider';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

/** The iOS keychain outlives the app, and files do not: a secret counts only beside its marker. */
function marker(key: string): File {
  return new File(Paths.document, `${key}.secret-marker`);
}

export const phoneSecrets: SecretStore = {
  get: async (key) => {
    if (marker(key).exists) return SecureStore.getItemAsync(key);
    await SecureStore.deleteItemAsync(key);
    return null;
  },
  set: async (key, value) => {
    if (!marker(key).exists) {
      await SecureStore.deleteItemAsync(key);
      marker(key).create({ overwrite: true });
    }
    await SecureStore.setItemAsync(key, value, {
      // A refresh can finish after the screen locks. A backup must not carry a sign-in elsewhere.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  remove: (key) => SecureStore.deleteItemAsync(key),
};
