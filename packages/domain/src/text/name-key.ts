import { westernDigits } from './digits';

/** What makes two spellings one name: "chana", "Chana" and "CHANA " have the same key. */
export function nameKey(name: string): string {
  return westernDigits(name).normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}
