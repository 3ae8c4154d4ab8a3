import { expect, it, jest } from '@jest/globals';
import { disk } from '../../test/fake-file-system';
import { phoneSecrets } from './secrets';

const mockKeychain = new Map<string, string>();

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

it('keeps a secret in the keychain alone, until it is removed', async () => {
  await phoneSecrets.set('tokens', 'first');
  await phoneSecrets.set('tokens', 'second');
  expect(await phoneSecrets.get('tokens')).toBe('second');
  expect([...disk.values()]).toEqual(['']);

  await phoneSecrets.remove('tokens');
  expect(await phoneSecrets.get('tokens')).toBeNull();
});

it('drops what the keychain kept from before a reinstall', async () => {
  await phoneSecrets.set('tokens', 'of the last owner');
  disk.clear();
  expect(await phoneSecrets.get('tokens')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
