import type { DealFilter } from '@dealbook/book/deals/deal-filter';
import { countDeals } from '@dealbook/book/deals/filtered-deals';
import { dealsCsv, dealsWorkbook } from '@dealbook/book/export/export-deals';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../../i18n/counted';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useFilterWords } from '../deals/filter/use-filter-words';
import { useBookQuery } from '../session/use-book-query';
import { useExport } from './use-export';

export function DealsExport({ filter }: { filter: DealFilter }): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const { summary } = useFilterWords(filter);
  const {
    data: count,
    isError,
    refetch,
  } = useBookQuery(['dealCount', filter], (book) => countDeals(book, filter));
  const csv = useExport((book, progress) => dealsCsv(book, filter, progress));
  const excel = useExport((book, progress) => dealsWorkbook(book, filter, progress));
  const running = [csv, excel].find(({ busy }) => busy);

  if (isError) {
    const retry = { label: t('common:tryAgain'), onPress: () => void refetch() };
    return <Banner tone="danger" message={t('deals.uncounted')} action={retry} />;
  }
  if (count === undefined) return null;
  return (
    <Card gap="lg">
      <Stack gap="none">
        <Text color="muted">{summary}</Text>
        <Text variant="display">{t('deals.rows', counted(count))}</Text>
      </Stack>
      <Stack gap="sm">
        <Button
          label={t('deals.csv')}
          icon={FileText}
          disabled={count === 0}
          busy={csv.busy}
          onPress={csv.run}
        />
        <Button
          label={t('deals.excel')}
          variant="secondary"
          icon={FileSpreadsheet}
          disabled={count === 0}
          busy={excel.busy}
          onPress={excel.run}
        />
      </Stack>
      <Text variant="caption" color="muted">
        {t(count === 0 ? 'deals.none' : 'deals.hint')}
      </Text>
      {running && running.done > 0 && <ProgressBar label={t('writing')} value={running.done} />}
    </Card>
  );
}
