import { partyName } from '@dealbook/domain/contacts/contact';
import { termsFingerprint } from '@dealbook/domain/sending/fingerprint';
import {
  sendsTable,
  type Channel,
  type Send,
  type SentMessage,
} from '@dealbook/domain/sending/send';
import type { Book } from '../book';
import type { Message } from './message';

/** A message on its way to WhatsApp or the clipboard. It counts as sent once it is committed. */
export interface PendingHandOff {
  id: string;
  message: SentMessage;
  sends: Pick<Send, 'dealId' | 'partyId' | 'fingerprint' | 'token'>[];
}

export function createHandOff(
  book: Book,
  { recipient, deals, text }: Message,
  channel: Channel,
): PendingHandOff {
  return {
    id: book.newId(),
    message: {
      text,
      channel,
      toName: recipient && partyName(recipient),
      toPhone: recipient?.phone ?? null,
    },
    sends: deals.map(({ deal, token }) => ({
      dealId: deal.id,
      partyId: recipient?.id ?? null,
      fingerprint: termsFingerprint(deal),
      token: token !== null && text.includes(token) ? token : null,
    })),
  };
}

/** Call before WhatsApp opens: Android may kill the app before `commitHandOff` has run. */
export async function savePendingHandOff({ db }: Book, handOff: PendingHandOff): Promise<void> {
  await db
    .insertInto('pendingHandOffs')
    .values({ id: handOff.id, payload: JSON.stringify(handOff) })
    .execute();
}

/** Oldest first. At start-up, these are the hand-offs whose outcome is unknown. */
export async function listPendingHandOffs({ db }: Book): Promise<PendingHandOff[]> {
  const rows = await db.selectFrom('pendingHandOffs').select('payload').orderBy('id').execute();
  return rows.map(({ payload }) => JSON.parse(payload) as PendingHandOff);
}

export async function deletePendingHandOff(
  { db }: Pick<Book, 'db'>,
  { id }: PendingHandOff,
): Promise<void> {
  await db.deleteFrom('pendingHandOffs').where('id', '=', id).execute();
}

/**
 * Call only after the message was handed over. By then Android has put the app in the background
 * and stopped its timers, so no step of the commit may wait on a timer.
 */
export function commitHandOff(book: Book, handOff: PendingHandOff): Promise<void> {
  const { message, sends } = handOff;
  return book.write(async (writer) => {
    await deletePendingHandOff(writer, handOff);
    await writer.createAll(
      sendsTable,
      sends.map((send) => ({ ...send, ...message })),
    );
    if (message.channel === 'clipboard') return;
    await writer.db.updateTable('lastUsedApp').set({ app: message.channel }).execute();
  });
}
