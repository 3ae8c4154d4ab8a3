import { readTypedDate } from '@dealbook/domain/dates/typed-date';
import { languages } from '@dealbook/domain/text/language';
import { expect, it } from 'vitest';
import { createI18n } from './create-i18n';
import { createDateFormatters } from './use-dates';

const at = (local: string) => new Date(local).getTime();
const dates = createDateFormatters(createI18n(['en-IN']).getFixedT('en'), 'en', () =>
  at('2027-01-07T00:10'),
);

it('heads a day with "Today" or its weekday, and adds any other year', () => {
  expect(['2027-01-07', '2027-01-06', '2026-12-31'].map(dates.day)).toEqual([
    'Today, 7 Jan',
    'Wednesday, 6 Jan',
    'Thursday, 31 Dec 2026',
  ]);
});

it("names a moment by the device's calendar, not by the hours since", () => {
  const moments = ['2027-01-07T00:05', '2027-01-06T23:55', '2027-01-04T09:30'].map(at);
  expect(moments.map(dates.moment)).toEqual(['today, 00:05', 'yesterday, 23:55', '4 Jan, 09:30']);
});

it.each([
  ['hi', 'गुरुवार, 31 दिसंबर 2026', 'कल, 23:55'],
  ['gu', 'ગુરુવાર, 31 ડિસેમ્બર 2026', 'ગઈકાલે, 23:55'],
] as const)('formats dates in %s', (language, day, moment) => {
  const formatters = createDateFormatters(createI18n([language]).t, language, () =>
    at('2027-01-07T00:10'),
  );
  expect([formatters.day('2026-12-31'), formatters.moment(at('2027-01-06T23:55'))]).toEqual([
    day,
    moment,
  ]);
});

it.each(languages)('reads back every month as a date field shows it in %s', (language) => {
  const { full } = createDateFormatters(createI18n([language]).t, language, Date.now);
  const days = Array.from({ length: 12 }, (_, month) => `2026-${`0${month + 1}`.slice(-2)}-05`);
  expect(days.map((day) => readTypedDate(full(day), '2027-01-07'))).toEqual(days);
});
