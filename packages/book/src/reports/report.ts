import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { partySlots } from '@dealbook/domain/deals/parties';
import { sumTallies, type Tally } from '@dealbook/domain/reports/tally';
import { timeline, type Timeline } from '@dealbook/domain/reports/timeline';
import type { Book } from '../book';
import { tallyByDay, tallyByItem, tallyByParty, type ItemTally, type PartyTally } from './tallies';

export interface PeriodReport {
  period: DateRange;
  total: Tally;
  timeline: Timeline;
  /** A contact has a tally for each side that it took. */
  parties: PartyTally[];
  items: ItemTally[];
}

export async function readReport(book: Book, period: DateRange): Promise<PeriodReport> {
  const slots = partySlots(book.membership.workspace.ownerRole);
  const [days, items, ...parties] = await Promise.all([
    tallyByDay(book, period),
    tallyByItem(book, period),
    ...slots.map(({ side }) => tallyByParty(book, period, side)),
  ]);
  return {
    period,
    total: sumTallies(days),
    timeline: timeline(period, days),
    parties: parties.flat(),
    items,
  };
}
