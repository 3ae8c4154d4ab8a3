import type { CalendarDate, DateRange } from '../dates/calendar-date';
import { formatDate } from '../dates/date-words';
import type { Language } from '../text/language';
import { html, type Html } from './html';
import { LABELS, PHRASES, type LabelKey } from './labels';

export interface DocumentLocale {
  language: Language;
  /** Whether the English term follows each translated one, as an accountant expects of a bill. */
  isBilingual: boolean;
}

/** Renders `getText(language)`, followed by `getText('en')` in a bilingual document. */
export function renderTerm(
  getText: (language: Language) => string,
  { language, isBilingual }: DocumentLocale,
): Html {
  if (language === 'en' || !isBilingual) return html`${getText(language)}`;
  return html`${getText(language)}<span class="english" lang="en">${getText('en')}</span>`;
}

export function renderLabel(key: LabelKey, locale: DocumentLocale): Html {
  return renderTerm((language) => LABELS[key][language], locale);
}

/** `7 Jan 2027` in English. Otherwise `07/01/2027`, which is readable without knowing the script. */
export function formatDocumentDate(date: CalendarDate, language: Language): string {
  if (language === 'en') return formatDate(date, language);
  return date.split('-').reverse().join('/');
}

export function formatPeriod({ from, to }: DateRange, language: Language): string {
  return PHRASES[language].period(
    formatDocumentDate(from, language),
    formatDocumentDate(to, language),
  );
}
