import { z } from 'zod';
import type { CalendarDate } from '../dates/calendar-date';
import { latestDealDate } from '../deals/deal-rules';
import { readQuantity } from '../deals/typed-goods';
import { isCounted, weighedUnits, type QuantityUnit } from '../deals/units';
import type { Load, Rate } from '../deals/value';
import { parseDecimal, plainDecimal } from '../numbers/decimal';
import { deliverySchema, type NewDelivery } from './delivery';
import { loadQuantity } from './goods';
import { gramPlaces, weighingUnit } from './weighing';

const typedDeliverySchema = deliverySchema
  .pick({ deliveryDate: true, truckNo: true, billNo: true })
  .extend({ quantity: z.string(), netWeight: z.string(), weightUnit: z.enum(weighedUnits) });

/** A delivery as it stands in the form's fields. Its quantity is in the deal's unit. */
export type TypedDelivery = z.input<typeof typedDeliverySchema>;

export type DeliveryEntry = Omit<NewDelivery, 'dealId'>;

/** Grams, or the key of the message that says what is wrong. */
function readNetWeight({ netWeight, weightUnit }: TypedDelivery): number | string | null {
  if (netWeight.trim() === '') return null;
  const grams = parseDecimal(netWeight, gramPlaces(weightUnit));
  if (grams === 'unreadable') return 'number.unreadable';
  if (grams === 'decimals') return 'weight.decimals';
  return deliverySchema.shape.netWeightGrams.safeParse(grams).error?.issues[0]?.message ?? grams;
}

export function deliveryFormSchema(
  quantityUnit: QuantityUnit,
  today: CalendarDate,
): z.ZodType<DeliveryEntry, TypedDelivery> {
  return typedDeliverySchema.transform((typed, context) => {
    const { deliveryDate, truckNo, billNo } = typed;
    const refuse = (field: keyof TypedDelivery, message: string): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const quantity = readQuantity({ ...typed, quantityUnit });
    const netWeight = readNetWeight(typed);
    return {
      deliveryDate:
        deliveryDate > latestDealDate(today) ? refuse('deliveryDate', 'date.tooFar') : deliveryDate,
      quantityMilli: typeof quantity === 'string' ? refuse('quantity', quantity) : quantity,
      quantityUnit,
      netWeightGrams: typeof netWeight === 'string' ? refuse('netWeight', netWeight) : netWeight,
      truckNo,
      billNo,
    };
  });
}

export function blankDelivery(deal: Rate, today: CalendarDate): TypedDelivery {
  return {
    deliveryDate: today,
    quantity: '',
    netWeight: '',
    weightUnit: weighingUnit(deal),
    truckNo: '',
    billNo: '',
  };
}

/** A quantity that no longer fits the deal's unit is left empty, to be entered again. */
export function typedDelivery(deal: Load & Rate, delivery: DeliveryEntry): TypedDelivery {
  const quantity = loadQuantity(deal, delivery);
  const weightUnit = weighingUnit(deal);
  const grams = isCounted(deal.quantityUnit) ? delivery.netWeightGrams : null;
  return {
    deliveryDate: delivery.deliveryDate,
    quantity: quantity === null ? '' : plainDecimal(quantity, 3),
    netWeight: grams === null ? '' : plainDecimal(grams, gramPlaces(weightUnit)),
    weightUnit,
    truckNo: delivery.truckNo ?? '',
    billNo: delivery.billNo ?? '',
  };
}
