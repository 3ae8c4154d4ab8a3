import { doubtRate } from '@dealbook/book/entry/item-history';
import type { Deal } from '@dealbook/domain/deals/deal';
import type { DealEntry } from '@dealbook/domain/deals/deal-form';
import { rateUnitName } from '@dealbook/domain/deals/unit-words';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useAction, type Action } from '../../ui/form/use-action';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useBook } from '../session/book-context';
import type { DealFormApi } from './use-deal-form';

type AfterSave = 'show' | 'another';

export type SaveDeal = Action<[next: AfterSave]>;

/** Checks the form, asks about a rate that looks like a slip, and then stores the deal. */
export function useSaveDeal(
  form: DealFormApi,
  store: (entry: DealEntry, next: AfterSave) => Promise<void>,
  shown?: Deal,
): SaveDeal {
  const { t } = useTranslation('dealForm');
  const language = useLanguage();
  const book = useBook();
  const confirm = useConfirm();

  async function isRateMeant(entry: DealEntry): Promise<boolean> {
    const expected = await doubtRate(book, entry, shown);
    if (expected === null) return true;
    return confirm({
      title: t('doubt.title'),
      message: t('doubt.message', {
        item: entry.item,
        rate: formatRupees(entry.ratePaise),
        expected: formatRupees(expected),
        unit: rateUnitName(entry.rateUnit, language),
      }),
      confirmLabel: t('doubt.save'),
      cancelLabel: t('doubt.fix'),
    });
  }

  return useAction(
    (next) =>
      form.handleSubmit(async (entry) => {
        if (await isRateMeant(entry)) await store(entry, next);
        else form.setFocus('rate');
      })(),
    { inline: true, explain: () => t('saveFailed') },
  );
}
