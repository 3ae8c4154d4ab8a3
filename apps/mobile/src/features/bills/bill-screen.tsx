import { cancelIssued } from '@dealbook/book/bills/issue-bills';
import { readBill, type IssuedBill } from '@dealbook/book/bills/read-bills';
import { createBillDocument } from '@dealbook/book/documents/create-documents';
import { billNumber, type Bill } from '@dealbook/domain/bills/bill';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { useAction } from '../../ui/form/use-action';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { Screen } from '../../ui/screen/screen';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { AccountRow } from '../receipts/account-row';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { BillBadges } from './bill-badges';
import { BillLines } from './bill-lines';
import { BillTotals } from './bill-totals';
import { BillersOnly } from './billers-only';
import { useBillingAction } from './use-billing-action';

export function BillScreen(): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'bill' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBookQuery(['bill', id], (book) => readBill(book, id));
  return (
    <BillersOnly>
      {query.data ? (
        <Issued issued={query.data} />
      ) : (
        <UnreadScreen title={t('title')} back="/bills" query={query} missing={t('gone')} />
      )}
    </BillersOnly>
  );
}

function Issued({ issued }: { issued: IssuedBill }): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'bill' });
  const { files } = useServices();
  const book = useBook();
  const dates = useDates();
  const { bill, lines, changed, clashes, duePaise } = issued;
  const share = useAction(async () => files.sharePdf(await createBillDocument(book, issued)));
  const isArriving = lines.length < bill.lineCount;
  return (
    <Screen
      title={t('numbered', { number: billNumber(bill) })}
      subtitle={dates.full(bill.billDate)}
      back="/bills"
      footer={
        <Button
          icon={Share2}
          label={t('share')}
          busy={share.busy || isArriving}
          onPress={share.run}
        />
      }
    >
      {clashes && <Banner tone="danger" message={t('clashes')} />}
      {changed.size > 0 && (
        <Banner tone="warning" message={t('changed', { count: changed.size })} />
      )}
      <BillTotals head={bill} badges={<BillBadges issued={issued} />}>
        {duePaise > 0 && <FactRow strong label={t('due')} value={formatRupees(duePaise)} />}
      </BillTotals>
      <RowsCard>
        <AccountRow partyId={bill.partyId} />
      </RowsCard>
      <BillLines lines={lines} changed={changed} />
      {bill.cancelledAt === null && <CancelButton bill={bill} />}
    </Screen>
  );
}

function CancelButton({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'cancel' });
  const confirm = useConfirm();
  const cancel = useBillingAction(async (billing) => {
    const isSure = await confirm({
      title: t('title', { number: billNumber(bill) }),
      message: t('message'),
      confirmLabel: t('action'),
      cancelLabel: t('keep'),
      danger: true,
    });
    if (isSure) await cancelIssued(billing, bill.id);
  });
  return (
    <>
      <Banner tone="danger" message={cancel.problem} />
      <Button variant="danger" label={t('action')} busy={cancel.busy} onPress={cancel.run} />
    </>
  );
}
