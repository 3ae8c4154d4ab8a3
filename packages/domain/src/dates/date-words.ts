import type { Language } from '../text/language';
import type { CalendarDate } from './calendar-date';

// Intl output differs between devices, and a message must be identical on all of them.
const MONTH_NAMES: Record<Language, string[]> = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  hi: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
  gu: 'જાન્યુઆરી ફેબ્રુઆરી માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટેમ્બર ઑક્ટોબર નવેમ્બર ડિસેમ્બર'.split(' '),
};

/** `Jan`. `date` is `YYYY-MM-DD` or `YYYY-MM`. */
export function formatMonth(date: string, language: Language): string {
  return MONTH_NAMES[language][Number(date.slice(5, 7)) - 1] ?? '';
}

/** `7 Jan`. */
export function formatDayAndMonth(date: CalendarDate, language: Language): string {
  return `${Number(date.slice(8))} ${formatMonth(date, language)}`;
}

/** `7 Jan 2027`. */
export function formatDate(date: CalendarDate, language: Language): string {
  return `${formatDayAndMonth(date, language)} ${date.slice(0, 4)}`;
}
