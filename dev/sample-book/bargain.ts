import { ratesFor, type BrokerageRates } from '@dealbook/domain/brokerage/brokerage-rate';
import type { NewContact } from '@dealbook/domain/contacts/contact';
import { addDays } from '@dealbook/domain/dates/calendar-date';
import type { NewDeal } from '@dealbook/domain/deals/deal';
import type { NewDelivery } from '@dealbook/domain/deliveries/delivery';
import type { Chance } from '../chance';
import { COMMODITIES, type Commodity } from './commodities';
import type { TradingDay } from './trading-year';

export const USUAL_BROKERAGE: BrokerageRates = {
  seller: { basis: 'per_quintal', rateMilli: 10_000 },
  buyer: { basis: 'per_unit', rateMilli: 3000 },
};

const DELIVERY_TERMS = ['Ex-godown', 'Mill delivery', 'Ready, within 3 days', 'F.O.R.'] as const;
const PAYMENT_TERMS = ['7 days', '15 days', 'Next day, 1% discount', 'Against delivery'] as const;
const NOTES = ['As per sample', 'Moisture up to 11%', 'New bags', 'Freight to pay'] as const;
const TRUCK_SERIES = ['MP09 HG', 'MP13 GB', 'MH30 BD', 'RJ20 GC', 'GJ03 BW'] as const;

/** A deal and its trucks, before anything has an id. */
export interface Bargain {
  seller: NewContact;
  buyer: NewContact;
  terms: Omit<NewDeal, 'sellerId' | 'buyerId'>;
  trucks: Omit<NewDelivery, 'dealId'>[];
}

function statusAt(age: number, chance: Chance): NewDeal['status'] {
  if (age < 2) return chance.happens(0.45) ? 'open' : 'confirmed';
  if (chance.happens(0.03)) return 'cancelled';
  return chance.happens((age - 3) / 12) ? 'delivered' : 'confirmed';
}

/** The whole lot, in trucks that leave on following days and never after today. */
function trucksFor(
  { truckLoad, quantityUnit, unitWeightGrams }: Commodity,
  lot: number,
  day: TradingDay,
  chance: Chance,
): Bargain['trucks'] {
  const firstBillNo = chance.between(100, 2400);
  const wait = chance.between(1, 3);
  return Array.from({ length: Math.ceil(lot / truckLoad) }, (_, index) => {
    const load = Math.min(truckLoad, lot - index * truckLoad);
    const shortageGrams = chance.between(0, 12) * 5000;
    return {
      deliveryDate: addDays(day.date, Math.min(day.age, wait + index)),
      quantityMilli: Math.round(load * 1000),
      quantityUnit,
      netWeightGrams: unitWeightGrams && load * unitWeightGrams - shortageGrams,
      truckNo: `${chance.favour(TRUCK_SERIES)} ${chance.between(1000, 9999)}`,
      billNo: String(firstBillNo + index),
    };
  });
}

export function strikeBargain(day: TradingDay, chance: Chance): Bargain {
  const commodity = chance.favour(COMMODITIES);
  const { item, market, tick, quantityUnit, unitWeightGrams, rateUnit } = commodity;
  const [quality, usualRate] = chance.favour(commodity.qualities);
  const rate = usualRate * (1 + (day.levels.get(commodity) ?? 0) + chance.swing() * 0.003);
  const seller = chance.favour(market.sellers);
  const buyer = chance.favour(market.buyers);
  const lot = chance.favour(commodity.lots);
  const status = statusAt(day.age, chance);
  const trucks = trucksFor(commodity, lot, day, chance);
  const onTheWay = status === 'confirmed' && day.age > 2 ? trucks.slice(0, -1) : [];
  const usual = { brokerage: USUAL_BROKERAGE };

  return {
    seller,
    buyer,
    trucks: status === 'delivered' ? trucks : onTheWay,
    terms: {
      dealDate: day.date,
      item,
      quality,
      quantityMilli: Math.round(lot * 1000),
      quantityUnit,
      unitWeightGrams,
      ratePaise: Math.round(rate / tick) * tick * 100,
      rateUnit,
      deliveryTerms: chance.favour(DELIVERY_TERMS),
      paymentTerms: chance.favour(PAYMENT_TERMS),
      notes: quantityUnit === 'bag' && chance.happens(0.12) ? chance.pick(NOTES) : null,
      brokerId: null,
      brokerage: commodity.brokerage ?? {
        seller: ratesFor(seller, usual).seller,
        buyer: ratesFor(buyer, usual).buyer,
      },
      status,
      imported: false,
      reference: null,
      billedElsewhere: false,
    },
  };
}
