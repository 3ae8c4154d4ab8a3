import { calendarDateSchema, type CalendarDate } from '@dealbook/domain/dates/calendar-date';
import { dealStatuses, type DealStatus } from '@dealbook/domain/deals/status';
import { fromAddressText, toAddressText } from '@dealbook/domain/text/address-text';

/** A deal must pass every part that is given. `{}` is the whole book. */
export interface DealFilter {
  search?: string;
  from?: CalendarDate;
  to?: CalendarDate;
  /** Any of these. */
  statuses?: readonly DealStatus[];
  /** On any side of the deal. */
  contactId?: string;
  /** In any letter case. */
  item?: string;
  /** A member's user id. */
  createdBy?: string;
}

type ParamName = 'search' | 'from' | 'to' | 'status' | 'contact' | 'item' | 'creator';

/** Every name is present, so that setting these also clears what the filter no longer has. */
export function filterToParams(filter: DealFilter): Record<ParamName, string | undefined> {
  const given = (text: string | undefined): string | undefined =>
    text?.trim() ? toAddressText(text) : undefined;
  return {
    search: given(filter.search),
    from: filter.from,
    to: filter.to,
    status: given(filter.statuses?.join(',')),
    contact: filter.contactId,
    item: given(filter.item),
    creator: filter.createdBy,
  };
}

/** An address can be typed by hand, so whatever makes no sense in it is left out. */
export function filterFromParams(params: Partial<Record<string, string | string[]>>): DealFilter {
  const text = (name: ParamName): string | undefined => fromAddressText(params[name]);
  const named = text('status')?.split(',') ?? [];
  const statuses = dealStatuses.filter((status) => named.includes(status));
  return {
    search: text('search'),
    from: calendarDateSchema.safeParse(text('from')).data,
    to: calendarDateSchema.safeParse(text('to')).data,
    statuses: statuses.length > 0 ? statuses : undefined,
    contactId: text('contact'),
    item: text('item'),
    createdBy: text('creator'),
  };
}

export function isFiltered(filter: DealFilter): boolean {
  return Object.values(filterToParams(filter)).some((value) => value !== undefined);
}
