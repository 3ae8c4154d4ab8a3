import { randomBytes } from 'node:crypto';
import { commitHandOff, createHandOff } from '@dealbook/book/sending/hand-offs';
import { composeMessage } from '@dealbook/book/sending/message';
import { findRow } from '@dealbook/book/store/read-rows';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { newLinkToken } from '@dealbook/domain/sending/link-token';

export function compose(book, partyId, ...dealIds) {
  const tokenFor = () => newLinkToken(randomBytes);
  return composeMessage(book, { dealIds, partyId, serverUrl: 'https://book.example', tokenFor });
}

export function recordSend(book, message, channel) {
  return commitHandOff(book, createHandOff(book, message, channel));
}

export async function send(book, partyId, ...dealIds) {
  const message = await compose(book, partyId, ...dealIds);
  await recordSend(book, message, 'whatsapp');
  return message;
}

export async function amend(book, dealId, edits) {
  const shown = await findRow(book.db, dealsTable, dealId);
  await book.write((writer) => writer.update(dealsTable, shown, edits));
}
