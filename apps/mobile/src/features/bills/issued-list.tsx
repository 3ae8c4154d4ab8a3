import { listBills, type IssuedBill } from '@dealbook/book/bills/read-bills';
import { billNumber } from '@dealbook/domain/bills/bill';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { RowFrame } from '../../ui/list-row';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { usePagedBookQuery } from '../session/use-book-query';
import { BillBadges } from './bill-badges';

export function IssuedList(): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'noBills' });
  const bills = usePagedBookQuery(['bills'], listBills);
  return (
    <List
      data={bills.rows}
      query={bills}
      onEndReached={bills.loadMore}
      keyExtractor={({ bill }) => bill.id}
      renderItem={({ item }) => <BillRow issued={item} />}
      empty={{ icon: ReceiptText, title: t('title'), message: t('message') }}
    />
  );
}

function BillRow({ issued }: { issued: IssuedBill }): ReactNode {
  const dates = useDates();
  const { bill } = issued;
  return (
    <RowFrame onPress={() => router.push(`/bills/${bill.id}`)}>
      <SplitRow
        align="flex-start"
        trailing={
          <Text variant="strong" figures color={bill.cancelledAt === null ? 'text' : 'muted'}>
            {formatRupees(bill.totalPaise)}
          </Text>
        }
      >
        <Text variant="strong">{bill.party.name}</Text>
      </SplitRow>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="muted">
          {billNumber(bill)} · {dates.short(bill.billDate)}
        </Text>
        <BillBadges issued={issued} />
      </Row>
    </RowFrame>
  );
}
