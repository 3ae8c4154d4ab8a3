import { partyName } from '@dealbook/domain/contacts/contact';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card, RowsCard } from '../../ui/card';
import { FittedAmount } from '../../ui/fitted-amount';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/section-header';
import { StatementRow } from '../bills/statement-row';
import { UnfoldingRows } from '../bills/unfolding-rows';
import { PostingRow } from './posting-row';
import { useBalanceWords } from './use-balance-words';
import { useReminder } from './use-reminder';
import { WithAccount, type AccountProps } from './with-account';

const FIRST_POSTINGS = 8;

export function AccountScreen(): ReactNode {
  return <WithAccount screen={AccountView} />;
}

function AccountView({ contact, account }: AccountProps): ReactNode {
  const { t } = useTranslation('receipts');
  const inWords = useBalanceWords();
  const remind = useReminder();
  const { balance, postings, dues } = account;
  const here = `/collect/${contact.id}`;
  return (
    <Screen
      title={partyName(contact)}
      subtitle={t('account')}
      back="/collect"
      footer={
        <Button
          icon={Plus}
          label={t('receipt.add')}
          onPress={() => router.push(`${here}/receipt`)}
        />
      }
    >
      <Card role="group" aria-label={t('account')} gap="md">
        <FittedAmount color={balance > 0n ? 'text' : 'accent'} text={inWords(balance)} />
        {balance > 0n && (
          <Button
            variant="secondary"
            icon={BellRing}
            label={t('remind')}
            onPress={() => remind(contact, account)}
          />
        )}
      </Card>
      {postings.length > 0 && (
        <>
          <SectionHeader title={t('postings')} />
          <UnfoldingRows
            items={[...postings].reverse()}
            first={FIRST_POSTINGS}
            row={(posting) => (
              <PostingRow
                key={posting.id}
                partyId={contact.id}
                posting={posting}
                duePaise={dues.find(({ id }) => id === posting.id)?.duePaise ?? 0}
              />
            )}
          />
        </>
      )}
      <RowsCard>
        {!account.opening?.balancePaise && (
          <ListRow title={t('opening.title')} onPress={() => router.push(`${here}/opening`)} />
        )}
        <StatementRow of="account" contact={contact} />
      </RowsCard>
    </Screen>
  );
}
