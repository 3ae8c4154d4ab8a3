import { ownFirm, partyFirm } from '../bills/firm';
import { partyName, type Contact } from '../contacts/contact';
import type { DateRange } from '../dates/calendar-date';
import type { Profile } from '../workspaces/profile';
import { html } from './html';
import { LABELS, type LabelKey } from './labels';
import { formatPeriod, renderLabel } from './locale';
import { buildPrintable, renderAddressee, renderFacts, type Fact, type Printable } from './parts';
import { renderTable, type Table } from './table';

export interface StatementHeader {
  profile: Profile;
  party: Contact;
  period: DateRange;
}

interface StatementContent<Row> extends Table<Row> {
  heading: LabelKey;
  footnote: LabelKey | null;
  totals: [label: LabelKey, value: string | null][];
}

/** Builds a statement in `profile.messageLanguage`. */
export function buildStatement<Row>(
  { profile, party, period }: StatementHeader,
  { heading, footnote, totals, ...table }: StatementContent<Row>,
): Printable {
  const language = profile.messageLanguage;
  const locale = { language, isBilingual: false };
  const title = `${LABELS[heading][language]} - ${partyName(party)}`;
  const facts: Fact[] = [[renderLabel('period', locale), formatPeriod(period, language)]];
  const body = html`${renderAddressee({ label: 'party', party: partyFirm(party), facts }, locale)}
    ${renderTable(title, table, locale)}
    <footer>
      <section>
        <div>${footnote && renderLabel(footnote, locale)}</div>
        ${renderFacts(totals.map(([label, value]) => [renderLabel(label, locale), value]))}
      </section>
    </footer>`;
  const issuer = ownFirm(profile);
  return buildPrintable({ title, heading: renderLabel(heading, locale), issuer, body }, locale);
}
