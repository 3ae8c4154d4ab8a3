import type { WhatsAppMessage } from '../src/services/services';

/** WhatsApp wants the country code and number as bare digits. */
export function whatsAppNumber(phone: string): string {
  return phone.replace(/\D/g, '');
}

/** URLSearchParams would write a space as `+`, which WhatsApp's own schemes show as a plus. */
export function whatsAppLink(base: string, { text, phone }: WhatsAppMessage): string {
  const recipient = phone === null ? '' : `phone=${whatsAppNumber(phone)}&`;
  const wellFormed = text.replace(/\p{Surrogate}/gu, '\uFFFD');
  return `${base}?${recipient}text=${encodeURIComponent(wellFormed)}`;
}
