import { z } from 'zod';
import { parseDecimal, type DecimalProblem } from '../numbers/decimal';
import { parseRupees } from '../numbers/money';
import { dealSchema } from './deal';
import { isValueTooLarge, isWholeWhereCounted } from './deal-rules';
import { isCounted } from './units';
import type { Load, Rate } from './value';

const { shape } = dealSchema;

export const typedGoodsSchema = z.object({
  quantity: z.string(),
  quantityUnit: shape.quantityUnit,
  /** In kilograms. */
  unitWeight: z.string(),
  rate: z.string(),
  rateUnit: shape.rateUnit,
});

export type TypedGoods = z.infer<typeof typedGoodsSchema>;

interface GoodsReading {
  /** Null while there is a problem. */
  goods: (Load & Rate) | null;
  problems: { field: keyof TypedGoods; message: string }[];
}

/** The number, or the key of the message that says what is wrong with it. */
function checked(name: string, read: number | DecimalProblem, limits: z.ZodType): number | string {
  if (read === 'unreadable') return 'number.unreadable';
  if (read === 'decimals') return `${name}.decimals`;
  return limits.safeParse(read).error?.issues[0]?.message ?? read;
}

export function readQuantity(
  typed: Pick<TypedGoods, 'quantity' | 'quantityUnit'>,
): number | string {
  const { quantity, quantityUnit } = typed;
  if (quantity.trim() === '') return 'quantity.required';
  const read = checked('quantity', parseDecimal(quantity, 3), shape.quantityMilli);
  if (!isCounted(quantityUnit)) return read;
  const isWhole =
    typeof read === 'number' && isWholeWhereCounted({ quantityMilli: read, quantityUnit });
  return isWhole ? read : 'quantity.whole';
}

function readUnitWeight({ unitWeight, quantityUnit }: TypedGoods): number | string | null {
  if (!isCounted(quantityUnit) || unitWeight.trim() === '') return null;
  return checked('weight', parseDecimal(unitWeight, 3), shape.unitWeightGrams);
}

function readRate({ rate }: TypedGoods): number | string {
  return rate.trim() === '' ? 'rate.required' : checked('rate', parseRupees(rate), shape.ratePaise);
}

/** Reads the numbers of a deal as they were typed, for saving and for the live total alike. */
export function readGoods(typed: TypedGoods): GoodsReading {
  const quantity = readQuantity(typed);
  const unitWeight = readUnitWeight(typed);
  const rate = readRate(typed);
  if (typeof quantity === 'string' || typeof unitWeight === 'string' || typeof rate === 'string') {
    const reads = { quantity, unitWeight, rate };
    const problems = (['quantity', 'unitWeight', 'rate'] as const).flatMap((field) => {
      const message = reads[field];
      return typeof message === 'string' ? [{ field, message }] : [];
    });
    return { goods: null, problems };
  }
  const goods = {
    quantityMilli: quantity,
    quantityUnit: typed.quantityUnit,
    unitWeightGrams: unitWeight,
    ratePaise: rate,
    rateUnit: typed.rateUnit,
  };
  return isValueTooLarge(goods)
    ? { goods: null, problems: [{ field: 'rate', message: 'value.tooLarge' }] }
    : { goods, problems: [] };
}
