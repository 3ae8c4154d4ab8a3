import type { Deal } from '@dealbook/domain/deals/deal';
import { getSortNo } from '@dealbook/domain/deals/deal-order';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { dealValue, weightGrams } from '@dealbook/domain/deals/value';
import { memoize } from '@dealbook/domain/memoize';
import { nameKey } from '@dealbook/domain/text/name-key';
import type { Derivation } from '../store/derivation';
import type { DealFigures } from '../store/derived-columns';

export const dealFigures: Derivation<Deal, DealFigures> = {
  table: dealsTable,
  columns: ['sortNo', 'itemKey', 'weightGrams', 'valuePaise'],
  numberColumns: ['sortNo'],
  compute(deals) {
    const getItemKey = memoize(nameKey);
    return deals.map((deal) => {
      const grams = weightGrams(deal);
      return {
        sortNo: getSortNo(deal),
        itemKey: getItemKey(deal.item),
        weightGrams: grams,
        valuePaise: dealValue(deal, grams),
      };
    });
  },
};
