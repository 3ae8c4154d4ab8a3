import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { linkTokenSchema } from '@dealbook/domain/sending/link-token';
import { partyStates, standingSends, type PartyState } from '@dealbook/domain/sending/party-state';
import { readKeptCorrespondence } from '@dealbook/domain/sending/kept-correspondence';
import type { LockedBook } from '@dealbook/domain/sync/locked-book';
import type { Database, Db } from '../db/database';

/** The send that a token belongs to. */
export type Link = Database['sends'];

interface OpenLink {
  deal: Deal;
  party: PartyState;
}

export async function findLink(db: Db, token: string): Promise<Link | undefined> {
  if (!linkTokenSchema.safeParse(token).success) return undefined;
  // Devices choose tokens, so a copy of one could be pushed later from another workspace.
  return db
    .selectFrom('sends')
    .selectAll()
    .where('token', '=', token)
    .orderBy('savedAt')
    .limit(1)
    .executeTakeFirst();
}

/** Null when the link is void. */
export async function openLink(
  book: Pick<LockedBook, 'rows'>,
  link: Link,
): Promise<OpenLink | null> {
  const deal = (await book.rows(dealsTable, [link.dealId]))[0]?.row;
  if (!deal || deal.deleted || deal.status === 'cancelled') return null;
  const correspondence = await readKeptCorrespondence(book, [deal.id]);
  const stands = standingSends(deal, correspondence).some(({ id }) => id === link.id);
  const party = partyStates(deal, correspondence).find(({ partyId }) => partyId === link.partyId);
  return stands && party ? { deal, party } : null;
}
