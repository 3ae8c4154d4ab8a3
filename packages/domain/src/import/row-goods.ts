import { readGoods } from '../deals/typed-goods';
import { isCounted, unitGrams, type QuantityUnit, type RateUnit } from '../deals/units';
import type { Load, Rate } from '../deals/value';
import { parseDecimal, plainDecimal } from '../numbers/decimal';
import type { Ask } from './answers';
import { headingQuantityUnit, headingRateUnit } from './deal-headings';
import type { DealField } from './fields';
import type { Layout } from './layout';
import { refuse, type FieldRow } from './read-rows';
import { readQuantityUnit, readRateUnit, splitAmount } from './unit-cells';

function statedUnit(row: FieldRow, field: DealField, text: string): QuantityUnit | undefined {
  return text === '' ? undefined : (readQuantityUnit(text) ?? refuse(row, field, 'cell.unit'));
}

function statedRateUnit(
  row: FieldRow,
  field: DealField,
  text: string,
): RateUnit | 'candy' | 'maund' | undefined {
  const unit =
    text === '' ? 'unstated' : (readRateUnit(text) ?? refuse(row, field, 'cell.rateUnit'));
  return unit === 'unstated' ? undefined : unit;
}

/** A unit may be written after the number or in a column of its own, but not two different ones. */
function agreed<Unit>(
  row: FieldRow,
  field: DealField,
  beside?: Unit,
  apart?: Unit,
): Unit | undefined {
  return beside && apart && beside !== apart
    ? refuse(row, field, 'cell.twoUnits')
    : (beside ?? apart);
}

/** In kilograms, as the form takes it. A sheet's 0 is its way of leaving a number out. */
function unitWeightOf(row: FieldRow, headed: QuantityUnit | undefined): string {
  const { number, unit: written } = splitAmount(row.value('unitWeight'));
  const unit =
    statedUnit(row, 'unitWeight', written) ?? (headed && !isCounted(headed) ? headed : 'kg');
  if (isCounted(unit)) return refuse(row, 'unitWeight', 'number.unreadable');
  const milli = parseDecimal(number, 3);
  if (typeof milli !== 'number' || !Number.isSafeInteger(milli)) return number;
  return milli === 0 ? '' : plainDecimal(BigInt(milli) * BigInt(unitGrams[unit]), 6);
}

/** A unit comes from the row, or else from the column's heading, or else from the user. */
export function goodsReader(
  { headings, columns }: Layout,
  ask: Ask,
): (row: FieldRow) => Load & Rate {
  const headingOf = (field: DealField): string => headings[columns.indexOf(field)] ?? '';
  const headed = {
    quantity: headingQuantityUnit(headingOf('quantity')),
    unitWeight: headingQuantityUnit(headingOf('unitWeight')),
    rate: headingRateUnit(headingOf('rate')) ?? 'unstated',
  };
  const [, packing = ''] = /\((\d+) ?kgs?\.?\)$/i.exec(headingOf('quantity')) ?? [];

  function quantityUnitOf(row: FieldRow, beside: string): QuantityUnit {
    const apart = statedUnit(row, 'quantityUnit', row.value('quantityUnit'));
    const unit = agreed(row, 'quantity', statedUnit(row, 'quantity', beside), apart);
    return unit ?? headed.quantity ?? ask('quantityUnit');
  }

  function rateUnitOf(row: FieldRow, beside: string): RateUnit {
    const apart = statedRateUnit(row, 'rateUnit', row.value('rateUnit'));
    const unit = agreed(row, 'rate', statedRateUnit(row, 'rate', beside), apart) ?? headed.rate;
    if (unit === 'unstated') return ask('rateUnit');
    return unit === 'candy' || unit === 'maund' ? ask(unit) : unit;
  }

  return (row) => {
    const quantity = splitAmount(row.value('quantity') || refuse(row, 'quantity', 'cell.empty'));
    const rate = splitAmount(row.value('rate') || refuse(row, 'rate', 'cell.empty'));
    const quantityUnit = quantityUnitOf(row, quantity.unit);
    const { goods, problems } = readGoods({
      quantity: quantity.number,
      quantityUnit,
      unitWeight:
        unitWeightOf(row, headed.unitWeight) || (quantityUnit === headed.quantity ? packing : ''),
      rate: rate.number,
      rateUnit: rateUnitOf(row, rate.unit),
    });
    return goods ?? refuse(row, problems[0]?.field ?? 'rate', problems[0]?.message ?? 'invalid');
  };
}
