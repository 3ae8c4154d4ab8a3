// In each Indic block, Devanagari to Malayalam, the digits 0 to 9 end in the hex digits 6 to F.
const INDIC_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;

export function westernDigits(text: string): string {
  return text.replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) & 0xf) - 6));
}
