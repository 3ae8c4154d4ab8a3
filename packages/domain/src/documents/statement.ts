import { ownFirm, partyFirm } from '../bills/firm';
import { partyName, type Contact } from '../contacts/contact';
import type { DateRange } from '../dates/calendar-date';
import type { Profile } from '../workspaces/profile';
import { html } from './html';
import {
  addressee,
  facts,
  periodText,
  printable,
  table,
  type Column,
  type Fact,
  type Printable,
} from './parts';

export interface StatementHead {
  profile: Profile;
  party: Contact;
  period: DateRange;
}

interface StatementBody<Row> {
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  remark: string | null;
  totals: Fact[];
}

export function statement<Row>(
  heading: string,
  { profile, party, period }: StatementHead,
  { columns, rows, remark, totals }: StatementBody<Row>,
): Printable {
  const name = `${heading} - ${partyName(party)}`;
  const body = html`${addressee('Party', partyFirm(party), [['Period', periodText(period)]])}
    ${table(name, columns, rows)}
    <footer>
      <section>
        <div>${remark}</div>
        ${facts(totals)}
      </section>
    </footer>`;
  return printable(name, heading, ownFirm(profile), body);
}
