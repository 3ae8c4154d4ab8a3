import { figureFromParams } from '@dealbook/book/reports/figure-filter';
import { partyNames } from '@dealbook/book/reports/group-names';
import { useLocalSearchParams } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { useBookQuery } from '../session/use-book-query';
import { AfterRestore } from '../sync/after-restore';
import { FigureDeals } from './figure-deals';
import { FigureTotals } from './figure-totals';
import { usePeriodName } from './use-period-name';

/** The deals behind a figure, each with what it adds to that figure. */
export function FigureScreen(): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const nameOf = usePeriodName();
  const filter = figureFromParams(useLocalSearchParams());
  const { from, to, item, contactId = '', only } = filter;
  const names = useBookQuery(['partyNames', contactId], (book) => partyNames(book, [contactId]));
  const [title = t('common:tabs.deals'), ...rest] = [
    names.data?.get(contactId),
    item,
    only && t(`figure.${only}`),
    from && to && nameOf({ from, to }),
  ].filter(Boolean);
  const isPending = only === 'pending';
  return (
    <Screen
      title={title}
      subtitle={rest.join(' · ')}
      back={isPending ? '/to-deliver' : '/reports'}
      body="fixed"
    >
      <AfterRestore>
        <FigureDeals
          filter={filter}
          header={isPending ? null : <FigureTotals filter={filter} />}
          empty={{ icon: NotebookText, title: t('figure.empty') }}
        />
      </AfterRestore>
    </Screen>
  );
}
