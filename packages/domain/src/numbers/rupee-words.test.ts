import { expect, it } from 'vitest';
import { rupeesInWords } from './rupee-words';

it.each([
  [2_832_000, 'Twenty-Eight Thousand Three Hundred Twenty'],
  [239_150, 'Two Thousand Three Hundred Ninety-One and Paise Fifty'],
  [260_530_904, 'Twenty-Six Lakh Five Thousand Three Hundred Nine and Paise Four'],
  [1_000_001_900, 'One Crore Nineteen'],
  [125_000_000_000, 'One Hundred Twenty-Five Crore'],
  [5, 'Zero and Paise Five'],
])('writes %i paise in lakhs and crores', (paise, words) => {
  expect(rupeesInWords(paise)).toBe(`Rupees ${words} Only`);
});
