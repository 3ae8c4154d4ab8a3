import { creatorNames } from '@dealbook/book/deals/creators';
import type { Deal } from '@dealbook/domain/deals/deal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../i18n/use-dates';
import { Text } from '../../../ui/text';
import { useBook } from '../../session/book-context';
import { useBookQuery } from '../../session/use-book-query';

export function Authorship({ deal: { createdBy, updatedAt } }: { deal: Deal }): ReactNode {
  const { t } = useTranslation('deals');
  const { userId } = useBook().membership;
  const dates = useDates();
  const { data: names } = useBookQuery(['creatorNames'], creatorNames);
  const name = names?.get(createdBy) ?? t('formerMember');
  const creation =
    createdBy === userId ? t('detail.createdByYou') : t('detail.createdBy', { name });
  return (
    <Text grow variant="caption" color="muted">
      {names && `${creation} · ${t('detail.updated', { moment: dates.moment(updatedAt) })}`}
    </Text>
  );
}
