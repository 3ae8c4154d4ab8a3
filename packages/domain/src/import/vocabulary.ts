import { nameKey } from '../text/name-key';

/** Words and numbers alone, levelled: `Rate (Rs./20Kg)` is `rate rs 20 kg`. */
export function wordsOf(text: string): string[] {
  // The nukta, the two nasal signs and the joiners are typed as each keyboard pleases.
  const levelled = nameKey(text.normalize('NFKC'))
    .replace(/\u093c|\p{Cf}|['’]s\b/gu, '')
    .replaceAll('\u0901', '\u0902');
  return levelled.match(/[\p{L}\p{M}]+|\d+(?:\.\d+)?|#/gu) ?? [];
}

/** Finds what a phrase means, however it is spaced or punctuated. Phrases are listed with commas. */
export function vocabulary<Meaning extends string>(
  phrases: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  const keyOf = (text: string): string => wordsOf(text).join('');
  const meanings = new Map<string, Meaning>();
  for (const meaning in phrases) {
    for (const phrase of phrases[meaning].split(',')) meanings.set(keyOf(phrase), meaning);
  }
  return (text) => meanings.get(keyOf(text));
}
