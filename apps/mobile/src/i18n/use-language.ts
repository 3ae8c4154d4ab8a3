import { languages, type Language } from '@dealbook/domain/text/language';
import { useTranslation } from 'react-i18next';

/** The language of the screens, for the words that come from the domain, such as units. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return languages.find((language) => language === i18n.language) ?? 'en';
}
