import { expect, it, jest } from '@jest/globals';
import { phoneLanguages } from './languages';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'mr-IN' }, { languageTag: 'hi-IN' }],
}));

it("prefers the latest choice to the phone's own languages", () => {
  expect(phoneLanguages.preferred()).toEqual(['mr-IN', 'hi-IN']);
  phoneLanguages.remember('en');
  phoneLanguages.remember('gu');
  expect(phoneLanguages.preferred()).toEqual(['gu', 'mr-IN', 'hi-IN']);
});
