import { setDealStatus } from '@dealbook/book/deals/change-deal';
import type { Deal } from '@dealbook/domain/deals/deal';
import { maySetStatus, type DealStatus } from '@dealbook/domain/deals/status';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../ui/form/use-action';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useClosingWords } from '../deliveries/use-closing-words';
import { useBook } from '../session/book-context';

/** One tap changes the status. A step that this member could not take back asks first. */
export function useStatusChange(deal: Deal): Action<[DealStatus]> {
  const { t } = useTranslation('deals');
  const book = useBook();
  const confirm = useConfirm();
  const closing = useClosingWords(deal);
  const save = useAction((status: DealStatus) => setDealStatus(book, deal, status));
  const mayReopen = maySetStatus(book.membership.role, 'open');

  function ask(status: 'delivered' | 'cancelled'): Promise<boolean> {
    return confirm({
      title: t(`ask.${status}.title`),
      message: [...(status === 'delivered' ? closing : []), t(`ask.${status}.message`)].join(' '),
      confirmLabel: t(`step.${status}`),
      cancelLabel: t(`ask.${status}.keep`),
      danger: status === 'cancelled',
    });
  }

  async function change(status: DealStatus): Promise<void> {
    const isFinal = status === 'delivered' || (status === 'cancelled' && !mayReopen);
    if (!isFinal || (await ask(status))) save.run(status);
  }

  return { ...save, run: (status) => void change(status) };
}
