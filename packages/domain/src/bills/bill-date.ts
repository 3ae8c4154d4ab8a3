import { addDays, financialYear, type CalendarDate } from '../dates/calendar-date';
import { billSeries, type Bill } from './bill';

/** The first day of the previous financial year, which stays open so that it can be billed late. */
export function getEarliestBillDate(today: CalendarDate): CalendarDate {
  return financialYear(addDays(financialYear(today).from, -1)).from;
}

/**
 * The serial number for a new bill dated `billDate`. Null if an uncancelled bill of that financial
 * year has a later date, because numbers and dates must run in the same order.
 */
export function getNextSerial(billDate: CalendarDate, bills: Iterable<Bill>): number | null {
  const series = billSeries(billDate);
  let lastSerial = 0;
  for (const bill of bills) {
    if (bill.series !== series) continue;
    if (bill.cancelledAt === null && bill.billDate > billDate) return null;
    lastSerial = Math.max(lastSerial, bill.serial);
  }
  return lastSerial + 1;
}
