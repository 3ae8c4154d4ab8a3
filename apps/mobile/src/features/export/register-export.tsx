import { isRegisterEmpty, registerWorkbook } from '@dealbook/book/export/export-bills';
import { financialYear } from '@dealbook/domain/dates/calendar-date';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PeriodChooser } from '../reports/period-chooser';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { useExport } from './use-export';

export function RegisterExport(): ReactNode {
  const { t } = useTranslation('export', { keyPrefix: 'register' });
  const { today } = useBook();
  const [period, setPeriod] = useState(() => financialYear(today()));
  const isEmpty = useBookQuery(['emptyRegister', period], (book) =>
    isRegisterEmpty(book, period),
  ).data;
  const excel = useExport((book, progress) => registerWorkbook(book, period, progress));
  return (
    <Card gap="md">
      <Row wrap justify="space-between">
        <Text variant="heading">{t('title')}</Text>
        <PeriodChooser period={period} onChange={setPeriod} />
      </Row>
      <Button
        label={t('excel')}
        variant="secondary"
        icon={FileSpreadsheet}
        disabled={isEmpty}
        busy={excel.busy}
        onPress={excel.run}
      />
      <Text variant="caption" color="muted">
        {t(isEmpty ? 'none' : 'hint')}
      </Text>
    </Card>
  );
}
