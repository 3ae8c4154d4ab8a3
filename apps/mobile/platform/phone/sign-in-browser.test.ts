import { expect, it, jest } from '@jest/globals';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import appConfig from '../../app.config';
import { phoneSignInBrowser } from './sign-in-browser';

let mockResult = {};

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: async () => mockResult }));

it('returns by the scheme that the app registers', () => {
  expect(phoneSignInBrowser.returnUrl).toBe(`${appConfig.scheme}://social-return`);
});

it('opens the return route only where the system does not', async () => {
  mockResult = { type: 'success', url: 'dealbook://social-return?code=a-b_c#' };
  await phoneSignInBrowser.open('https://book.example.com/start');
  expect(jest.mocked(router.navigate).mock.calls).toEqual(
    Platform.OS === 'ios' ? [['/social-return?code=a-b_c']] : [],
  );
});

it.each(['cancel', 'dismiss'])('stays where it is after "%s"', async (type) => {
  mockResult = { type };
  await phoneSignInBrowser.open('https://book.example.com/start');
  expect(router.navigate).not.toHaveBeenCalled();
});
