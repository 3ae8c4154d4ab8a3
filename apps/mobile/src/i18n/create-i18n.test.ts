import { expect, it } from 'vitest';
import { createI18n } from './create-i18n';

it.each([
  [['gu-IN', 'en-IN'], 'gu'],
  [['mr-IN', 'hi-IN', 'en-IN'], 'hi'],
  [['en-IN', 'hi-IN'], 'en'],
  [['ta-IN'], 'en'],
  [[], 'en'],
])('given %j, speaks %s', (tags, language) => {
  expect(createI18n(tags).language).toBe(language);
});
