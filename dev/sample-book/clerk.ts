import { randomBytes } from 'node:crypto';
import type { Book } from '@dealbook/book/book';
import { createWriter } from '@dealbook/book/queue/writer';
import { readRows } from '@dealbook/book/store/read-rows';
import { partyName, type Contact, type NewContact } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { dealNamer, type NamedDeal } from '@dealbook/domain/deals/named-deal';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { termsFingerprint } from '@dealbook/domain/sending/fingerprint';
import { confirmLink } from '@dealbook/domain/sending/link-path';
import { newLinkToken } from '@dealbook/domain/sending/link-token';
import { sendsTable, type Send, type SentMessage } from '@dealbook/domain/sending/send';
import { defaultBody } from '@dealbook/domain/templates/default-body';
import { placeholderValues, type Business } from '@dealbook/domain/templates/placeholders';
import { renderMessage } from '@dealbook/domain/templates/render';
import type { Sitting } from './sittings';

const SIDES = ['seller', 'buyer'] as const;
const MESSAGES_LEFT_TO_SEND = 3;

type NewSend = Pick<Send, 'dealId' | 'partyId' | 'fingerprint' | 'token'> & SentMessage;

interface Desk {
  business: Business;
  contacts: readonly Contact[];
  /** How many deals there will be. */
  size: number;
  serverUrl: string;
}

function sendsOf(deal: NamedDeal, desk: Desk): NewSend[] {
  return SIDES.flatMap((side) => {
    const party = desk.contacts.find(({ id }) => id === deal[`${side}Id`]);
    if (!party) return [];
    const token = newLinkToken(randomBytes);
    const values = placeholderValues(deal, desk.business, confirmLink(desk.serverUrl, token));
    return {
      dealId: deal.id,
      partyId: party.id,
      fingerprint: termsFingerprint(deal),
      token,
      text: renderMessage([{ values, body: defaultBody(side, desk.business.messageLanguage) }]),
      channel: 'whatsapp',
      toName: partyName(party),
      toPhone: party.phone,
    };
  });
}

/** Writes sittings, in order and each at its own time, with their trucks and messages. */
export function createClerk(desk: Desk): (book: Book, sitting: Sitting) => Promise<void> {
  const named = dealNamer('broker', desk.business.firmName, desk.contacts);
  const idOf = ({ firm }: NewContact): string | null =>
    desk.contacts.find((contact) => contact.firm === firm)?.id ?? null;
  let dealNo = 0;
  let messagesToWrite = desk.size * SIDES.length - MESSAGES_LEFT_TO_SEND;

  return (book, { at, bargains }) =>
    book.transact(async (transaction) => {
      const writer = createWriter(transaction, at, book.newId);
      const ids = await writer.createAll(
        dealsTable,
        bargains.map(({ terms, seller, buyer }) => ({
          ...terms,
          sellerId: idOf(seller),
          buyerId: idOf(buyer),
        })),
      );
      const deliveries = ids.flatMap(
        (dealId, index) => bargains[index]?.trucks.map((truck) => ({ ...truck, dealId })) ?? [],
      );
      await writer.createAll(deliveriesTable, deliveries);

      // The book starts empty, so the number that the server will give each deal is known.
      const sends = (await readRows(writer.db, dealsTable, ids))
        .sort((one, other) => (one.id < other.id ? -1 : 1))
        .flatMap((deal) => sendsOf(named({ ...deal, dealNo: ++dealNo }), desk))
        .slice(0, Math.max(0, messagesToWrite));
      messagesToWrite -= sends.length;
      await writer.createAll(sendsTable, sends);
    });
}
