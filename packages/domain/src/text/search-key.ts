import { nameKey } from './name-key';
import { soundOf } from './sounds';

const SCRIPTS = [
  { mark: 'L', words: /[a-z]+/g },
  { mark: 'D', words: /[\u0900-\u0963]+/g },
  { mark: 'G', words: /[\u0a80-\u0ae3]+/g },
];

// Keyboards put these invisible characters into a word to choose the shape of a conjunct.
const JOINERS = /\u200c|\u200d/g;

/** One word of a search. It is found in a key that contains any of its `needles`. */
export interface SearchWord {
  text: string;
  needles: string[];
}

function plainKey(text: string): string {
  return nameKey(text.replace(JOINERS, ''));
}

/** In capitals and on a line of its own, where no typed word can match it by accident. */
function soundEntry(mark: string, word: string): string {
  return `\n${mark}${soundOf(word).toUpperCase()}`;
}

/** What a search looks in: the text in one letter case, then the sound of each of its words. */
export function searchKey(text: string): string {
  const plain = plainKey(text);
  const sounds = SCRIPTS.flatMap(({ mark, words }) =>
    (plain.match(words) ?? []).map((word) => soundEntry(mark, word)),
  );
  return plain + sounds.join('');
}

/** Sounds are rough, so they find only the starts of words, and only in another script. */
function soundNeedles(word: string): string[] {
  if (/\d/.test(word) || soundOf(word) === '') return [];
  return SCRIPTS.filter(({ words }) => word.search(words) < 0).map(({ mark }) =>
    soundEntry(mark, word),
  );
}

export function searchWords(search: string): SearchWord[] {
  const words = new Set(plainKey(search).match(/[^ ,]+/g));
  return [...words].map((text) => ({ text, needles: [text, ...soundNeedles(text)] }));
}

/** Whether every word is found in the key. */
export function matchesSearch(key: string, words: readonly SearchWord[]): boolean {
  return words.every(({ needles }) => needles.some((needle) => key.includes(needle)));
}
