import { ownFirm, partyFirm } from '../bills/firm';
import { partyName, type Contact } from '../contacts/contact';
import type { DateRange } from '../dates/calendar-date';
import type { Profile } from '../workspaces/profile';
import { html, type Html } from './html';
import { addressee, facts, periodText, printable, type Fact, type Printable } from './parts';

export interface StatementHead {
  profile: Profile;
  party: Contact;
  period: DateRange;
}

interface StatementBody {
  lines: Html;
  remark: string | null;
  totals: Fact[];
}

export function statement(
  heading: string,
  { profile, party, period }: StatementHead,
  { lines, remark, totals }: StatementBody,
): Printable {
  const body = html`${addressee('Party', partyFirm(party), [['Period', periodText(period)]])}
    ${lines}
    <footer>
      <section>
        <div>${remark}</div>
        ${facts(totals)}
      </section>
    </footer>`;
  return printable(`${heading} ${partyName(party)}`, heading, ownFirm(profile), body);
}
