import { addDays, localDate } from '@dealbook/domain/dates/calendar-date';
import { formatDate, formatDayAndMonth, formatMonth } from '@dealbook/domain/dates/date-words';
import type { Language } from '@dealbook/domain/text/language';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';
import { useLanguage } from './use-language';

/** A date is 'YYYY-MM-DD'; an instant is milliseconds, shown in the device's time zone. */
interface Dates {
  today: () => string;
  /** "Today, 7 Jan", "Wednesday, 6 Jan" */
  day: (date: string) => string;
  /** "7 Jan", with the year unless it is this one */
  short: (date: string) => string;
  /** "7 Jan 2027" */
  full: (date: string) => string;
  /** "Jan", from a date or from 'YYYY-MM' */
  month: (date: string) => string;
  /** "11:20" */
  time: (instant: number) => string;
  /** "today, 11:20", "yesterday, 18:05", "4 Jan, 09:30" */
  moment: (instant: number) => string;
}

export function createDateFormatters(t: TFunction, language: Language, now: () => number): Dates {
  const getToday = (): string => localDate(now());
  const formatTime = (instant: number): string => new Date(instant).toTimeString().slice(0, 5);

  function formatShortDate(date: string): string {
    const isCurrentYear = date.startsWith(getToday().slice(0, 4));
    return isCurrentYear ? formatDayAndMonth(date, language) : formatDate(date, language);
  }

  function formatDay(date: string): string {
    const weekday = t('dates.weekdays').split(' ')[new Date(date).getUTCDay()] ?? '';
    return `${date === getToday() ? t('dates.today') : weekday}, ${formatShortDate(date)}`;
  }

  function formatInstant(instant: number): string {
    const date = localDate(instant);
    const time = formatTime(instant);
    if (date === getToday()) return t('dates.todayAt', { time });
    if (date === addDays(getToday(), -1)) return t('dates.yesterdayAt', { time });
    return `${formatShortDate(date)}, ${time}`;
  }

  return {
    today: getToday,
    day: formatDay,
    short: formatShortDate,
    full: (date) => formatDate(date, language),
    month: (date) => formatMonth(date, language),
    time: formatTime,
    moment: formatInstant,
  };
}

export function useDates(): Dates {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = useServices();
  return useMemo(() => createDateFormatters(t, language, clock.now), [t, language, clock]);
}
