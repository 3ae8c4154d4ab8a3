import { languages } from '@dealbook/domain/text/language';
import { describe, expect, it } from 'vitest';
import { createI18n } from './create-i18n';

const LISTS = ['common.dates.weekdays', 'reports.monthInitials'];
const PLACEHOLDER = /{{.*?}}/g;
/** What every language writes in Latin letters. */
const NAMES = /Deal Book|WhatsApp( Business)?|\S+@\S+|\b[A-Z]{2,}\b/g;

const flatten = (words: object, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const textsOf = (language: string) =>
  new Map<string, string>(flatten(createI18n([]).getDataByLanguage(language) ?? {}));
const placeholders = (text = '') => [...new Set(text.match(PLACEHOLDER))].sort().join();

const english = textsOf('en');
const original = (key: string) => english.get(key) ?? english.get(key.replace(/_zero$/, '_other'));

describe.each(languages.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = textsOf(language);
  const keysWhere = (isWrong: (text: string, key: string) => boolean) =>
    [...texts].filter(([key, text]) => isWrong(text, key)).map(([key]) => key);

  it('has every key of English, and no other', () => {
    const missing = [...english.keys()].filter((key) => !texts.get(key));
    const extra = keysWhere((_, key) => !original(key));
    expect({ missing, extra }).toEqual({ missing: [], extra: [] });
  });

  it('has the placeholders of English in each text', () => {
    expect(keysWhere((text, key) => placeholders(text) !== placeholders(original(key)))).toEqual(
      [],
    );
  });

  it('shows the number in a singular too, since 0 takes that form', () => {
    const plural = (key: string) => texts.get(key.replace(/_one$/, '_other'));
    expect(keysWhere((text, key) => placeholders(text) !== placeholders(plural(key)))).toEqual([]);
  });

  it('leaves no text in English', () => {
    const letters = (text: string) =>
      text.replace(PLACEHOLDER, '').replace(NAMES, '').replace(/\P{L}/gu, '');
    expect(keysWhere((text) => /^[a-z]+$/i.test(letters(text)))).toEqual([]);
  });

  it.each(LISTS)('has a word for each of %s', (key) => {
    expect(texts.get(key)?.split(' ')).toHaveLength(Number(english.get(key)?.split(' ').length));
  });
});
