import { compareDeals } from '@dealbook/domain/deals/deal-order';
import { contactsTable, type Contact } from '@dealbook/domain/contacts/contact';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { confirmLink } from '@dealbook/domain/sending/link-path';
import type { MessagingApp } from '@dealbook/domain/sending/send';
import { CANCELLED_NOTICE } from '@dealbook/domain/templates/default-body';
import { placeholderValues } from '@dealbook/domain/templates/placeholders';
import { renderMessage } from '@dealbook/domain/templates/render';
import type { TemplateKind } from '@dealbook/domain/templates/template';
import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import type { Book } from '../book';
import { readNamedDeals } from '../deals/named-deals';
import { findRow } from '../store/read-rows';
import { bodyFor, readStationery } from '../templates/templates';

interface MessageRequest {
  dealIds: readonly string[];
  /** Null for a general message. */
  partyId: string | null;
  serverUrl: string;
  tokenFor: (dealId: string) => string;
}

/** A message, with the deals exactly as it words them. */
export interface Message {
  recipient: Contact | null;
  deals: { deal: NamedDeal; token: string | null }[];
  text: string;
}

function kindFor(deal: NamedDeal, partyId: string | null): TemplateKind | undefined {
  return partyId === null ? 'general' : tradeRoles.find((side) => deal[`${side}Id`] === partyId);
}

/** Leaves out deals that are deleted or no longer the party's, and is null if none is left. */
export async function composeMessage(
  book: Book,
  { dealIds, partyId, serverUrl, tokenFor }: MessageRequest,
): Promise<Message | null> {
  const stationery = await readStationery(book);
  if (!stationery) return null;
  const named = await readNamedDeals(book, dealIds);
  const parts = named.sort(compareDeals).flatMap((deal) => {
    const kind = kindFor(deal, partyId);
    if (deal.deleted || !kind) return [];
    const isCancelled = deal.status === 'cancelled';
    const notice = isCancelled ? CANCELLED_NOTICE[stationery.business.messageLanguage] : undefined;
    const token = kind === 'general' || isCancelled ? null : tokenFor(deal.id);
    const link = token && confirmLink(serverUrl, token);
    const values = placeholderValues(deal, stationery.business, link);
    return [{ deal, token, values, notice, body: bodyFor(stationery, kind) }];
  });
  if (parts.length === 0) return null;
  return {
    recipient: partyId === null ? null : await findRow(book.db, contactsTable, partyId),
    deals: parts.map(({ deal, token }) => ({ deal, token })),
    text: renderMessage(parts),
  };
}

export async function lastUsedApp({ db }: Book): Promise<MessagingApp> {
  const { app } = await db.selectFrom('lastUsedApp').select('app').executeTakeFirstOrThrow();
  return app;
}
