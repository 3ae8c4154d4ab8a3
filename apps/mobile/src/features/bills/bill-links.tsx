import { totalUnbilled, unbilledParties } from '@dealbook/book/bills/unbilled';
import type { Contact } from '@dealbook/domain/contacts/contact';
import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { AccountRow } from '../receipts/account-row';
import { useTotalsQuery } from '../reports/use-totals-query';
import { StatementRow } from './statement-row';
import { useBillingStatus } from './use-billing-status';

export function ToBillRow({ period }: { period: DateRange }): ReactNode {
  const { t } = useTranslation('bills');
  const scope = { period, withUndelivered: true };
  const { data } = useTotalsQuery(['unbilled', scope], (book) => unbilledParties(book, scope));
  return (
    <ListRow
      title={t('toBill')}
      value={data && formatRupees(totalUnbilled(data))}
      onPress={() => router.push({ pathname: '/bills', params: { ...period } })}
    />
  );
}

export function SetUpBillingRow(): ReactNode {
  const { t } = useTranslation('brokerage', { keyPrefix: 'setUp' });
  return (
    <ListRow
      title={t('title')}
      subtitle={t('hint')}
      onPress={() => router.push('/settings/brokerage')}
    />
  );
}

/** For a party's page. */
export function PartyPapers({ contact }: { contact: Contact }): ReactNode {
  const showsBills = useBillingStatus() === 'ready';
  return (
    <RowsCard>
      <StatementRow of="deals" contact={contact} />
      {showsBills && <AccountRow partyId={contact.id} />}
    </RowsCard>
  );
}
