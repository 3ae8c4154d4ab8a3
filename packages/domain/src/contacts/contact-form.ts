import type { z } from 'zod';
import { typedTaxIdSchema } from '../bills/gstin';
import { typedRates, typedRatesSchema } from '../brokerage/typed-rates';
import type { TradeRole } from '../workspaces/workspace';
import { contactSchema, newContact, type NewContact } from './contact';
import { formatPhone, typedPhoneSchema } from './phone';
import { searchedDigits } from './phone-search';

export const contactFormSchema = contactSchema
  .omit({ archived: true })
  .extend({ phone: typedPhoneSchema, taxId: typedTaxIdSchema, brokerage: typedRatesSchema });

/** A contact as it stands in the form's fields. */
export type TypedContact = z.input<typeof contactFormSchema>;

/** The part of a contact that the form sets. */
export type ContactEntry = z.output<typeof contactFormSchema>;

export function typedContact(contact: NewContact): TypedContact {
  return {
    name: contact.name,
    categories: contact.categories,
    phone: contact.phone === null ? '' : formatPhone(contact.phone),
    firm: contact.firm ?? '',
    city: contact.city ?? '',
    notes: contact.notes ?? '',
    addressLine: contact.addressLine ?? '',
    taxId: contact.taxId ?? '',
    brokerage: typedRates(contact.brokerage),
  };
}

/** A new contact that starts from the name or the number that a search did not find. */
export function contactFromSearch(search: string, categories: TradeRole[]): TypedContact {
  const field = searchedDigits(search) === null ? 'name' : 'phone';
  return { ...typedContact(newContact({ name: '', categories })), [field]: search.trim() };
}
