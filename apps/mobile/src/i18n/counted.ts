import { groupDigits } from '@dealbook/domain/numbers/decimal';

/** `count` picks the plural, and `amount` is how it is written: 12,500. */
export function counted(count: number): { count: number; amount: string } {
  return { count, amount: groupDigits(String(count)) };
}
