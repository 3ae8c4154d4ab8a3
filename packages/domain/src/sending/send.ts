import { z } from 'zod';
import { phoneSchema } from '../contacts/phone';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { idSchema, optionalText, requiredText } from '../text/fields';
import { memberRoles } from '../workspaces/workspace';
import { linkTokenSchema } from './link-token';

/** More would not fit the address that carries a message to WhatsApp from a browser. */
export const MAX_DEALS_IN_MESSAGE = 10;

/** WhatsApp's own limit. */
export const messageTextSchema = requiredText(65_536);

const sendSchema = z.object({
  dealId: idSchema,
  /** Null for a general message. Not a reference: having had a message keeps no contact alive. */
  partyId: idSchema.nullable(),
  fingerprint: z.string().regex(/^[0-9a-f]{16}$/),
  /** Null when the message had no link. */
  token: linkTokenSchema.nullable(),
});

export const sentMessageSchema = z.object({
  text: messageTextSchema,
  channel: z.enum(['whatsapp', 'business', 'clipboard']),
  /** The recipient as the contact read at the time. */
  toName: optionalText(100),
  toPhone: phoneSchema.nullable(),
});

export type SentMessage = z.infer<typeof sentMessageSchema>;

export type Channel = SentMessage['channel'];

export type MessagingApp = Exclude<Channel, 'clipboard'>;

/** One deal handed over for one party. Its `updatedAt` is when. */
export type Send = SyncedRow & z.infer<typeof sendSchema>;

export const sendsTable: SyncedTable<Send, z.infer<typeof sendSchema> & SentMessage> = {
  name: 'sends',
  kind: 'append_only',
  schema: sendSchema,
  groups: { send: Object.keys(sendSchema.shape) },
  access: { read: memberRoles, create: memberRoles },
  references: { dealId: 'deals' },
  parentField: 'dealId',
  logOnly: sentMessageSchema,
  rule: ({ next }) => (next.partyId === null && next.token !== null ? { refusal: 'invalid' } : {}),
};
