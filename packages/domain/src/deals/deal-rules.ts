import { addDays, utcDate, type CalendarDate } from '../dates/calendar-date';
import type { TradeRole } from '../workspaces/workspace';
import { partySlots, type Parties, type PartyField } from './parties';
import { isCounted } from './units';
import { dealValue, type Load, type Quantity, type Rate } from './value';

/** ₹10 lakh crore. Below it, every value is an exact JavaScript and SQLite integer. */
const VALUE_LIMIT_PAISE = 1e15;

export function latestDealDate(today: CalendarDate): CalendarDate {
  return addDays(today, 30);
}

/** The server's check of `latestDealDate` at time `now`. An unchanged `storedDate` always passes. */
export function isDateWithinLimit(
  date: CalendarDate,
  storedDate: CalendarDate | undefined,
  now: number,
): boolean {
  // The device's local date may be one day ahead of UTC.
  return date === storedDate || date <= latestDealDate(addDays(utcDate(now), 1));
}

export function isWholeWhereCounted({ quantityMilli, quantityUnit }: Quantity): boolean {
  return !isCounted(quantityUnit) || quantityMilli % 1000 === 0;
}

export function isValueTooLarge(deal: Load & Rate): boolean {
  return (dealValue(deal) ?? 0) >= VALUE_LIMIT_PAISE;
}

/** For amounts that come of several rows, which no one form can refuse. */
export function withinValueLimit(paise: number | null): number | null {
  return paise !== null && paise < VALUE_LIMIT_PAISE ? paise : null;
}

export function partyProblems(
  parties: Parties,
  ownerRole: TradeRole,
): { field: PartyField; message: string }[] {
  const slots = partySlots(ownerRole);
  return slots.flatMap(({ field, required }, index) => {
    const id = parties[field];
    if (id === null) return required ? [{ field, message: 'party.required' }] : [];
    const isRepeated = slots.slice(0, index).some((earlier) => parties[earlier.field] === id);
    return isRepeated ? [{ field, message: 'party.repeated' }] : [];
  });
}
