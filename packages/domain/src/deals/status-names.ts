import type { Language } from '../text/language';
import type { DealStatus } from './status';

/** Shared by the screens and the statement of deals. */
export const STATUS_NAMES: Record<Language, Record<DealStatus, string>> = {
  en: { open: 'Open', confirmed: 'Confirmed', delivered: 'Delivered', cancelled: 'Cancelled' },
  hi: { open: 'खुला', confirmed: 'पक्का', delivered: 'डिलीवर', cancelled: 'रद्द' },
  gu: { open: 'ખુલ્લો', confirmed: 'પાકો', delivered: 'ડિલિવર', cancelled: 'રદ' },
};
