// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language } from '@dealbook/domain/text/language';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { gu } from './gu';
import { hi } from './hi';
import { markPageLanguage } from './page-language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources = { en, hi, gu } satisfies Record<Language, object>;

/** Speaks the first of `languageTags` that the app knows, or else English. */
export function createI18n(languageTags: readonly string[]): i18n {
  const languages = languageTags.map((tag) => tag.replace(/-.*/, ''));
  const instance = createInstance();
  instance.on('languageChanged', markPageLanguage);
  void instance.init({
    resources,
    lng: languages.find((language) => language in resources) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React shows every string as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
