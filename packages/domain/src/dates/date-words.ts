import type { Language } from '../text/language';
import type { CalendarDate } from './calendar-date';

// Not Intl: phones disagree on how they write a date, and a message must read the same from all.
const MONTHS: Record<Language, string[]> = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  hi: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
  gu: 'જાન્યુઆરી ફેબ્રુઆરી માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટેમ્બર ઑક્ટોબર નવેમ્બર ડિસેમ્બર'.split(' '),
};

/** `7 Jan 2027`. */
export function formatDate(date: CalendarDate, language: Language): string {
  const month = MONTHS[language][Number(date.slice(5, 7)) - 1];
  return [Number(date.slice(8)), month, date.slice(0, 4)].join(' ');
}
