import { contactsTable } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { dealNamer } from '@dealbook/domain/deals/named-deal';
import type { PartyState } from '@dealbook/domain/sending/party-state';
import type { LockedBook } from '@dealbook/domain/sync/locked-book';
import { referencesIn } from '@dealbook/domain/sync/values';
import { placeholderValues, type PlaceholderValues } from '@dealbook/domain/templates/placeholders';
import type { Language } from '@dealbook/domain/text/language';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import type { Db } from '../db/database';
import { readRows } from '../sync/stored-rows';
import { openLink, type Link } from './links';

/** What a link's page is made of. */
export interface LinkView {
  language: Language;
  sender: string;
  /** Null when the link is void. */
  open: { party: PartyState; values: PlaceholderValues } | null;
}

export async function viewLink(db: Db, link: Link): Promise<LinkView> {
  const { workspaceId } = link;
  const rows: LockedBook['rows'] = (...wanted) => readRows(db, workspaceId, ...wanted);
  const workspace = await db
    .selectFrom('workspaces')
    .select('ownerRole')
    .where('id', '=', workspaceId)
    .executeTakeFirst();
  const profile = (await rows(profilesTable, [workspaceId]))[0]?.row;
  if (!workspace || !profile) return { language: 'en', sender: '', open: null };

  const heading = { language: profile.messageLanguage, sender: profile.firmName };
  const open = await openLink({ rows }, link);
  if (!open) return { ...heading, open };
  const partyIds = referencesIn(dealsTable, open.deal).map(({ id }) => id);
  const contacts = (await rows(contactsTable, partyIds)).map(({ row }) => row);
  const deal = dealNamer(workspace.ownerRole, profile.firmName, contacts)(open.deal);
  return {
    ...heading,
    open: { party: open.party, values: placeholderValues(deal, profile, null) },
  };
}
