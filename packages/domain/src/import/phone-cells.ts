import { parsePhone } from '../contacts/phone';
import { westernDigits } from '../text/digits';

const LONGEST_CELL = 300;

/** Excel shows 919876543210 as 9.19877E+11 and saves that, or 919877000000 once it is reopened. */
const ROUNDED = /\de\+?\d|^91\d{4}0{6}$/i;

/** Numbers that only spaces or a dash keep apart: a number ends where it is first whole. */
function numbersInRun(run: string): string[] {
  const whole = parsePhone(run);
  if (whole) return [whole];
  const phones: string[] = [];
  let begun = '';
  for (const group of run.split(/[\s-]+/)) {
    begun += group;
    const phone = parsePhone(begun);
    if (!phone) continue;
    phones.push(phone);
    begun = '';
  }
  return /\d/.test(begun) ? [] : phones;
}

/** The cell's numbers as E.164, and whatever else in it has digits. */
export function readPhones(cell: string): { phones: string[]; unread: string[] } {
  const text = westernDigits(cell).replace(/^(\d+)\.0+$/, '$1');
  if (text.length > LONGEST_CELL || isRounded(text)) return { phones: [], unread: [cell] };
  // A column that is formatted as numbers puts lakh commas into a phone.
  const runs = /^\d{1,3}(,\d{2,3})+$/.test(text)
    ? [text.replaceAll(',', '')]
    : text.split(/[/,;:|&\n\p{L}]+/u);
  const read = runs
    .filter((run) => /\d/.test(run))
    .map((run) => ({ run: run.trim(), phones: numbersInRun(run) }));
  return {
    phones: read.flatMap(({ phones }) => phones),
    unread: read.filter(({ phones }) => phones.length === 0).map(({ run }) => run),
  };
}

export function isRounded(cell: string): boolean {
  return ROUNDED.test(cell);
}
