import type { Language } from '@dealbook/domain/text/language';
import { useTranslation } from 'react-i18next';
import { languageOptions } from '../../i18n/language-options';
import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services-context';
import type { ChoiceProps } from '../../ui/fields/option';

/** The screens' language, as the props of any chooser. */
export function useLanguageChoice(): ChoiceProps<Language> & { value: Language } {
  const { t, i18n } = useTranslation();
  const { languages } = useServices();

  function onChange(language: Language): void {
    void i18n.changeLanguage(language);
    languages.remember(language);
  }

  return { label: t('language'), options: languageOptions, value: useLanguage(), onChange };
}
