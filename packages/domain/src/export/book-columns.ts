import type { BrokerageRate } from '../brokerage/brokerage-rate';
import { formatBrokerageRate } from '../brokerage/rate-words';
import type { Contact } from '../contacts/contact';
import { unitPlural } from '../deals/unit-words';
import type { Delivery, NewDelivery } from '../deliveries/delivery';
import type { SendResponse } from '../sending/response';
import type { Send, SentMessage } from '../sending/send';
import type { TemplateKind } from '../templates/template';
import { languageNames } from '../text/language';
import type { Member } from '../workspaces/member';
import type { Profile } from '../workspaces/profile';
import { count, date, flag, text, thousandths, time, word, type Column } from './columns';

/** A sheet names what the book refers to by id. */
export interface Names {
  deal: (id: string) => number | string | undefined;
  party: (id: string | null | undefined) => string | undefined;
  member: (userId: string) => string | undefined;
}

function rateWords(rate: BrokerageRate | null): string | null {
  return rate && formatBrokerageRate(rate, null, 'en');
}

export const rateColumns: Column<Pick<Contact, 'brokerage'>>[] = [
  text('Seller Brokerage Rate', ({ brokerage }) => rateWords(brokerage.seller)),
  text('Buyer Brokerage Rate', ({ brokerage }) => rateWords(brokerage.buyer)),
];

export const contactColumns: Column<Contact>[] = [
  text('Name', (contact) => contact.name),
  text('Firm', (contact) => contact.firm),
  text('Phone', (contact) => contact.phone),
  text('City', (contact) => contact.city),
  word('Category', (contact) => contact.categories.join(', ')),
  text('Address', (contact) => contact.addressLine),
  text('Tax ID', (contact) => contact.taxId),
  text('Notes', (contact) => contact.notes),
  ...rateColumns,
  flag('Archived', (contact) => contact.archived),
];

export const businessColumns: Column<Profile>[] = [
  text('Firm', (profile) => profile.firmName),
  text('Address', (profile) => profile.addressLine),
  text('Phone', (profile) => profile.phone),
  text('Tax ID', (profile) => profile.taxId),
  flag('GST Registered', (profile) => profile.gstRegistered),
  text('Signature', (profile) => profile.signature),
  text('Bank Details', (profile) => profile.bankDetails),
  text('UPI ID', (profile) => profile.upiId),
  text('Message Language', (profile) => languageNames[profile.messageLanguage]),
  ...rateColumns,
];

export const memberColumns: Column<Member>[] = [
  text('Name', (member) => member.displayName),
  text('Phone', (member) => member.phone),
  word('Role', (member) => member.role),
  word('Status', (member) => member.status),
  time('Joined', (member) => member.joinedAt),
];

export const templateColumns: Column<{ kind: TemplateKind; body: string }>[] = [
  word('For', (template) => template.kind),
  text('Template', (template) => template.body),
];

export const deliveryFieldColumns: Column<NewDelivery>[] = [
  date('Date', (delivery) => delivery.deliveryDate),
  thousandths('Quantity', (delivery) => delivery.quantityMilli),
  text('Quantity Unit', (delivery) => unitPlural(delivery.quantityUnit, 'en')),
  thousandths('Net Kg', (delivery) => delivery.netWeightGrams),
  text('Truck No', (delivery) => delivery.truckNo),
  text("Seller's Bill No", (delivery) => delivery.billNo),
];

export function getDeliveryColumns(names: Names): Column<Delivery>[] {
  return [
    count('Deal No', (delivery) => names.deal(delivery.dealId)),
    ...deliveryFieldColumns,
    text('Created By', (delivery) => names.member(delivery.createdBy)),
  ];
}

const CHANNEL_NAMES = { whatsapp: 'WhatsApp', business: 'WhatsApp Business', clipboard: 'Copied' };

/** `messages` is keyed by the send's id. */
export function getSendColumns(
  names: Names,
  messages: ReadonlyMap<string, SentMessage>,
): Column<Send>[] {
  return [
    count('Deal No', (send) => names.deal(send.dealId)),
    time('Sent', (send) => send.updatedAt),
    text('To', (send) => names.party(send.partyId)),
    text('Sent By', (send) => names.member(send.createdBy)),
    text('Phone', (send) => messages.get(send.id)?.toPhone),
    text('Through', (send) => {
      const message = messages.get(send.id);
      return message && CHANNEL_NAMES[message.channel];
    }),
    text('Text', (send) => messages.get(send.id)?.text),
  ];
}

export function responseColumns(names: Names, sends: readonly Send[]): Column<SendResponse>[] {
  const recipients = new Map(sends.map(({ id, partyId }) => [id, partyId]));
  return [
    count('Deal No', (response) => names.deal(response.dealId)),
    time('Answered', (response) => response.updatedAt),
    text('By', (response) => names.party(recipients.get(response.sendId))),
    word('Answer', (response) => response.answer),
    text('Remark', (response) => response.remark),
  ];
}
