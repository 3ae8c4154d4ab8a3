import { addDays, daysBetween, type CalendarDate } from '../dates/calendar-date';

const DAY_ZERO = '1899-12-30';
const LAST_SERIAL = 2_900_000;

/** Excel counts days, and old Macs count them from 1904. The time of day is dropped. */
export function serialDate(serial: number, from1904 = false): CalendarDate | null {
  if (!(serial >= 1 && serial <= LAST_SERIAL)) return null;
  return addDays(from1904 ? '1904-01-01' : DAY_ZERO, Math.floor(serial + 1e-8));
}

/** From an ISO date, with or without a time of day. */
export function serialOf(moment: string): number {
  return daysBetween(DAY_ZERO, moment.includes('T') ? `${moment}Z` : moment);
}

/** Excel stores 5850.15 as 5850.1499999999996, and shows 15 digits of it. */
export function plainNumber(stored: string): string {
  const number = Number(stored);
  return Number.isFinite(number) ? String(Number(number.toPrecision(15))) : stored;
}

/** `code` is absent for Excel's built-in formats. */
export function isDateFormat(id: number, code: string | undefined): boolean {
  if (code !== undefined) return /[dy]/i.test(code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
  return (id >= 14 && id <= 17) || id === 22 || (id >= 27 && id <= 31) || (id >= 50 && id <= 58);
}

/** A character that XML cannot hold is written as `_x000D_`. */
export function excelText(stored: string): string {
  return stored
    .replace(/_x([0-9a-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, '\n');
}
