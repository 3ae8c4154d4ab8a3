import { addDays, localDate } from '@dealbook/domain/dates/calendar-date';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';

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

export function dateWords(t: TFunction, now: () => number): Dates {
  const today = (): string => localDate(now());
  const name = (list: 'months' | 'weekdays', index: number): string =>
    t(`dates.${list}`).split(' ')[index] ?? '';
  const month = (date: string): string => name('months', Number(date.slice(5, 7)) - 1);
  const dayAndMonth = (date: string): string => `${Number(date.slice(8))} ${month(date)}`;
  const full = (date: string): string => `${dayAndMonth(date)} ${date.slice(0, 4)}`;
  const short = (date: string): string =>
    date.startsWith(today().slice(0, 4)) ? dayAndMonth(date) : full(date);
  const time = (instant: number): string => new Date(instant).toTimeString().slice(0, 5);

  function day(date: string): string {
    const weekday =
      date === today() ? t('dates.today') : name('weekdays', new Date(date).getUTCDay());
    return `${weekday}, ${short(date)}`;
  }

  function moment(instant: number): string {
    const date = localDate(instant);
    if (date === today()) return t('dates.todayAt', { time: time(instant) });
    if (date === addDays(today(), -1)) return t('dates.yesterdayAt', { time: time(instant) });
    return `${short(date)}, ${time(instant)}`;
  }

  return { today, day, short, full, month, time, moment };
}

export function useDates(): Dates {
  const { t } = useTranslation();
  const { clock } = useServices();
  return useMemo(() => dateWords(t, clock.now), [t, clock]);
}
