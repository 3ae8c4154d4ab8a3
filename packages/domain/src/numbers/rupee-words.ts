const ONES =
  'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen'.split(
    ' ',
  );
const TENS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');

const SCALES = [
  [10_000_000n, 'Crore'],
  [100_000n, 'Lakh'],
  [1000n, 'Thousand'],
  [100n, 'Hundred'],
] as const;

function belowHundred(count: number): string {
  const ones = count % 10 === 0 ? [] : [ONES[count % 10]];
  return ONES[count] ?? [TENS[Math.floor(count / 10) - 2], ...ones].join('-');
}

function inWords(count: bigint): string {
  const scale = SCALES.find(([size]) => count >= size);
  if (!scale) return belowHundred(Number(count));
  const [size, name] = scale;
  const rest = count % size === 0n ? '' : ` ${inWords(count % size)}`;
  return `${inWords(count / size)} ${name}${rest}`;
}

/** `Rupees Two Lakh Five Hundred and Paise Fifty Only`, which cannot be read as 550. */
export function rupeesInWords(paise: number | bigint): string {
  const [rupees, rest] = [BigInt(paise) / 100n, BigInt(paise) % 100n];
  return `Rupees ${inWords(rupees)}${rest === 0n ? '' : ` and Paise ${inWords(rest)}`} Only`;
}
