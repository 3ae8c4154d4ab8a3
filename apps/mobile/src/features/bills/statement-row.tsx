import {
  createAccountStatement,
  createDealsStatement,
} from '@dealbook/book/documents/create-documents';
import type { Contact } from '@dealbook/domain/contacts/contact';
import { financialYear, type DateRange } from '@dealbook/domain/dates/calendar-date';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { Row } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { PeriodChooser } from '../reports/period-chooser';
import { useBook } from '../session/book-context';

const STATEMENTS = { deals: createDealsStatement, account: createAccountStatement };

interface StatementRowProps {
  of: keyof typeof STATEMENTS;
  contact: Contact;
}

/** A row of a card that shares one of the party's statements, for any period. */
export function StatementRow({ of, contact }: StatementRowProps): ReactNode {
  const { t } = useTranslation('bills');
  const { files } = useServices();
  const book = useBook();
  const [period, setPeriod] = useState<DateRange>(() => financialYear(book.today()));
  const share = useAction(async () => files.sharePdf(await STATEMENTS[of](book, contact, period)));
  const title = t(`statement.${of}`);
  return (
    <RowFrame>
      <Text>{title}</Text>
      <Row wrap gap="none" justify="space-between">
        <PeriodChooser period={period} onChange={setPeriod} />
        <Button
          variant="text"
          icon={Share2}
          label={t('bill.share')}
          accessibilityLabel={`${t('bill.share')}: ${title}`}
          busy={share.busy}
          onPress={share.run}
        />
      </Row>
    </RowFrame>
  );
}
