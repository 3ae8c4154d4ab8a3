import { formatRupees } from '@dealbook/domain/numbers/money';
import type { Account } from '@dealbook/domain/receipts/account';
import { ages, duesByAge } from '@dealbook/domain/receipts/ageing';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { FittedAmount } from '../../ui/fitted-amount';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/metrics';
import { BillersOnly } from '../bills/billers-only';
import { useBook } from '../session/book-context';
import { OpenAccountRow } from './open-account-row';
import { useOpenAccounts } from './use-open-accounts';

export function CollectScreen(): ReactNode {
  return (
    <BillersOnly>
      <OpenAccounts />
    </BillersOnly>
  );
}

function OpenAccounts(): ReactNode {
  const { t } = useTranslation('receipts');
  const { query, due } = useOpenAccounts();
  return (
    <Screen title={t('title')} back="/reports" body="fixed">
      <List
        data={query.data}
        query={query}
        keyExtractor={({ partyId }) => partyId}
        renderItem={({ item }) => <OpenAccountRow account={item} />}
        ListHeaderComponent={due > 0n ? <Ageing due={due} accounts={query.data ?? []} /> : null}
        empty={{ icon: HandCoins, title: t('empty.title'), message: t('empty.message') }}
      />
    </Screen>
  );
}

function Ageing({ due, accounts }: { due: bigint; accounts: readonly Account[] }): ReactNode {
  const { t } = useTranslation('receipts');
  const byAge = duesByAge(
    accounts.flatMap(({ dues }) => dues),
    useBook().today(),
  );
  return (
    <Card
      role="group"
      aria-label={t('total')}
      gap="xs"
      style={{ margin: space.lg, marginTop: space.xs }}
    >
      <Text variant="caption" color="muted">
        {t('total')}
      </Text>
      <FittedAmount text={formatRupees(due)} />
      {ages
        .filter((age) => byAge[age] > 0n)
        .map((age) => (
          <FactRow
            key={age}
            strong
            label={t(`age.${age}`)}
            value={formatRupees(byAge[age])}
            color={age === 'over90' ? 'danger' : 'text'}
          />
        ))}
    </Card>
  );
}
