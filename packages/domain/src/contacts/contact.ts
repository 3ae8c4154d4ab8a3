import { z } from 'zod';
import { brokerageRatesSchema, NO_BROKERAGE } from '../brokerage/brokerage-rate';
import { groupEach, type SyncedRow, type SyncedTable } from '../sync/synced-table';
import { optionalText, requiredText } from '../text/fields';
import { memberRoles, tradeRoles } from '../workspaces/workspace';
import { phoneSchema } from './phone';

export const contactSchema = z.object({
  name: requiredText(100),
  categories: z.array(z.enum(tradeRoles)).min(1, 'categories.required').max(tradeRoles.length),
  phone: phoneSchema.nullable(),
  firm: optionalText(100),
  city: optionalText(60),
  notes: optionalText(1000),
  addressLine: optionalText(200),
  taxId: optionalText(30),
  /** The party's own rates, which come before the workspace's. */
  brokerage: brokerageRatesSchema,
  archived: z.boolean(),
});

export type NewContact = z.infer<typeof contactSchema>;

export type Contact = SyncedRow & NewContact;

export function newContact(
  known: Pick<NewContact, 'name' | 'categories'> & Partial<NewContact>,
): NewContact {
  return {
    phone: null,
    firm: null,
    city: null,
    notes: null,
    addressLine: null,
    taxId: null,
    brokerage: NO_BROKERAGE,
    archived: false,
    ...known,
  };
}

/** Deals are made between firms, so a party goes by its firm where it has one. */
export function partyName(contact: Pick<Contact, 'name' | 'firm'>): string {
  return contact.firm ?? contact.name;
}

export const contactsTable: SyncedTable<Contact> = {
  name: 'contacts',
  kind: 'merged',
  schema: contactSchema,
  groups: groupEach(contactSchema),
  access: { read: memberRoles, create: memberRoles, update: memberRoles, delete: memberRoles },
  insteadOfDelete: { archived: true },
};
