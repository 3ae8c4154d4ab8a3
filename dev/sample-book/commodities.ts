import type { BrokerageRates } from '@dealbook/domain/brokerage/brokerage-rate';
import type { QuantityUnit, RateUnit } from '@dealbook/domain/deals/units';
import { MARKETS, type Market } from './firms';

/** How a line of trade counts, quotes and carries its goods. */
interface Custom {
  quantityUnit: QuantityUnit;
  unitWeightGrams: number | null;
  rateUnit: RateUnit;
  /** Rates are quoted in multiples of this many rupees. */
  tick: number;
  lots: readonly number[];
  truckLoad: number;
  /** Where the broker's usual rates do not apply. */
  brokerage?: BrokerageRates;
}

export interface Commodity extends Custom {
  item: string;
  market: Market;
  /** Each with the rate, in rupees, that it drifts around. */
  qualities: readonly [quality: string, rate: number][];
}

const IN_BAGS: Custom = {
  quantityUnit: 'bag',
  unitWeightGrams: 50_000,
  rateUnit: 'per_quintal',
  tick: 25,
  lots: [500, 200, 300, 600, 400, 250, 1000, 120],
  truckLoad: 300,
};

const WHOLE = { ...IN_BAGS, market: MARKETS.pulses };
const DAL = { ...IN_BAGS, market: MARKETS.dal, unitWeightGrams: 30_000, tick: 50, truckLoad: 500 };
const GRAIN = { ...IN_BAGS, market: MARKETS.grain, tick: 5 };

const COTTON: Commodity = {
  item: 'Cotton',
  market: MARKETS.cotton,
  qualities: [
    ['Shankar-6, 29 mm', 54_500],
    ['MCU-5, 30 mm', 55_800],
  ],
  quantityUnit: 'bale',
  unitWeightGrams: 170_000,
  rateUnit: 'per_candy_355',
  tick: 100,
  lots: [100, 200, 300],
  truckLoad: 100,
  brokerage: {
    seller: { basis: 'percent', rateMilli: 250 },
    buyer: { basis: 'per_unit', rateMilli: 0 },
  },
};

const STEEL: Commodity = {
  item: 'TMT bar',
  market: MARKETS.steel,
  qualities: [
    ['Fe 500D', 48_000],
    ['Fe 550D', 49_200],
  ],
  quantityUnit: 'tonne',
  unitWeightGrams: null,
  rateUnit: 'per_tonne',
  tick: 100,
  lots: [25, 30, 25.35, 60],
  truckLoad: 30,
  brokerage: {
    seller: { basis: 'per_tonne', rateMilli: 100_000 },
    buyer: { basis: 'per_tonne', rateMilli: 50_000 },
  },
};

/** The most traded first. Rates of pulses and grain are near Agmarknet's for April 2025. */
// prettier-ignore
export const COMMODITIES: readonly Commodity[] = [
  { ...WHOLE, item: 'Chana', qualities: [['Desi', 5750], ['Kantewala', 5900], ['Vishal', 5650]] },
  { ...WHOLE, item: 'Toor', qualities: [['Red', 6900], ['White', 7100]] },
  { ...DAL, item: 'Toor dal', qualities: [['Sortex', 10_400], ['Fatka', 11_250]] },
  { ...WHOLE, item: 'Masoor', qualities: [['Bold', 6150], ['Small', 6400]] },
  { ...WHOLE, item: 'Moong', qualities: [['Chamki', 8300], ['Medium', 7500]] },
  { ...DAL, item: 'Chana dal', qualities: [['Sortex', 7600], ['Medium', 7250]] },
  { ...WHOLE, item: 'Urad', qualities: [['FAQ', 7200], ['Bold', 7700]] },
  { ...WHOLE, item: 'Kabuli chana', qualities: [['Dollar', 9600], ['Bitki', 6800]] },
  COTTON,
  { ...GRAIN, item: 'Soybean', qualities: [['Yellow', 4250]] },
  STEEL,
  { ...GRAIN, item: 'Wheat', qualities: [['Lokwan', 2750], ['Mill quality', 2480]] },
];
