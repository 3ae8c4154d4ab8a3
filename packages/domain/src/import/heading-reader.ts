import { vocabulary, wordsOf } from './vocabulary';

const LONGEST_HEADING = 80;

/** "Name of the seller" and "विक्रेता का नाम" say no more than "seller". */
const PADDING = new Set([
  'name',
  'of',
  'the',
  'no',
  'number',
  'ka',
  'naam',
  'का',
  'की',
  'नाम',
  'नं',
  'नंबर',
  'नम्बर',
  'संख्या',
  'નં',
  'નંબર',
]);

/** What follows the name in `Rate (Rs/Qtl)`, `Rate per maund` and `Date / दिनांक`. */
const REMARK = /(?:[([/\n]|\s(?:per|in|प्रति|પ્રતિ)\s)[^]*/i;

export function headingReader<Meaning extends string>(
  phrases: Record<Meaning, string>,
): (heading: string) => Meaning | undefined {
  const read = vocabulary(phrases);
  const readPadded = (text: string): Meaning | undefined =>
    read(text) ??
    read(
      wordsOf(text)
        .filter((word) => !PADDING.has(word))
        .join(' '),
    );
  return (heading) => {
    if (heading.length > LONGEST_HEADING) return undefined;
    return readPadded(heading) ?? readPadded(heading.replace(REMARK, ''));
  };
}
