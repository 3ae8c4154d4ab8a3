import { findContact } from '@dealbook/book/contacts/find-contacts';
import type { NamedAccount } from '@dealbook/book/receipts/accounts';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { space } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/themed-styles';
import { useBookQuery } from '../session/use-book-query';
import { useBalanceWords } from './use-balance-words';
import { useReminder } from './use-reminder';

export function OpenAccountRow({ account }: { account: NamedAccount }): ReactNode {
  const { t } = useTranslation('receipts');
  const dates = useDates();
  const { surface } = useColors();
  const inWords = useBalanceWords();
  const remind = useReminder();
  const { partyId, name, balance } = account;
  const contact = useBookQuery(['contact', partyId], (book) => findContact(book, partyId)).data;
  const open = (): void => router.push(`/collect/${partyId}`);
  const [oldest] = account.dues;
  if (!oldest) return <ListRow title={name} subtitle={inWords(balance)} onPress={open} />;
  return (
    <Row gap="none" style={{ backgroundColor: surface, paddingRight: space.xs }}>
      <Stack grow>
        <ListRow
          title={name}
          subtitle={t('since', { date: dates.short(oldest.date) })}
          value={formatRupees(balance)}
          trailing={null}
          onPress={open}
        />
      </Stack>
      <IconButton
        icon={BellRing}
        color="accent"
        label={t('remindParty', { party: name })}
        disabled={!contact}
        onPress={() => contact && remind(contact, account)}
      />
    </Row>
  );
}
