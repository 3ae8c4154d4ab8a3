import { languageNames, languages } from '@dealbook/domain/text/language';

export const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));
