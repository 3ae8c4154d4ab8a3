import { expect, it, jest } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';
import { phoneClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('succeeds only if the clipboard took the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await expect(phoneClipboard.copy('Deal #1')).resolves.toBeUndefined();
  await expect(phoneClipboard.copy('Deal #2')).rejects.toThrow('refused');
});
