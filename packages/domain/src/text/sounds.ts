// Unicode lays Gujarati out letter for letter as Devanagari, this far on.
const GUJARATI_OFFSET = 0x180;
const GUJARATI_LETTER = /[\u0a80-\u0aff]/g;
const DEVANAGARI_LETTER = /[\u0900-\u097f]/g;

const LETTERS_BY_SPELLING = {
  a: 'अ आ ा',
  ai: 'ऐ ै',
  b: 'ब भ',
  ch: 'च छ',
  d: 'ड ढ द ध',
  e: 'ए ऍ े ॅ',
  g: 'ग घ',
  h: 'ह',
  i: 'इ ई ि ी',
  j: 'ज झ',
  k: 'क ख',
  l: 'ल ळ',
  m: 'म',
  n: 'ङ ञ ण न ं ँ',
  o: 'ओ औ ऑ ो ौ ॉ',
  om: 'ॐ',
  p: 'प फ',
  r: 'र',
  ri: 'ऋ ृ',
  s: 'स',
  sh: 'श ष',
  t: 'ट ठ त थ',
  u: 'उ ऊ ु ू',
  v: 'व',
  y: 'य',
};

const SPELLINGS = new Map(
  Object.entries(LETTERS_BY_SPELLING).flatMap(([spelling, letters]) =>
    letters.split(' ').map((letter) => [letter, spelling]),
  ),
);

/** In order, these level the ways in which people spell one sound in Latin letters. */
const LEVELLINGS: readonly [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/c(?=[^ch])|q/g, 'k'],
  [/x/g, 'ks'],
  [/ngh/g, 'n'],
  [/f/g, 'p'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/ee|ea|y/g, 'i'],
  [/oo/g, 'u'],
  [/[ao]u/g, 'o'],
  // Indic scripts leave the short "a" unwritten, and write the "a" of "traders" as "e".
  [/^e/, 'a'],
  [/(?!^)[aeh]/g, ''],
  [/(.)\1+/g, '$1'],
];

function romanise(word: string): string {
  return word
    .replace(GUJARATI_LETTER, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) - GUJARATI_OFFSET),
    )
    .replace(/ज्ञ/g, 'gy')
    .replace(/\u0902(?=[पफबभ])/g, 'm')
    .replace(DEVANAGARI_LETTER, (letter) => SPELLINGS.get(letter) ?? '');
}

/** Roughly how a lower-case word sounds: the same for "laxmi", "lakshmi", लक्ष्मी and લક્ષ્મી. */
export function soundOf(word: string): string {
  return LEVELLINGS.reduce((sound, [from, to]) => sound.replace(from, to), romanise(word));
}
