import { listToSend, MOST_LISTED } from '@dealbook/book/sending/to-send';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen/screen';
import { useSyncStatus } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { AfterRestore } from '../sync/after-restore';
import { WaitingRow } from './waiting-row';

export function ToSendScreen(): ReactNode {
  const { t } = useTranslation('sharing');
  const { restore } = useSyncStatus();
  const query = useBookQuery(['toSend'], listToSend, { enabled: !restore });
  const messages = restore ? [] : (query.data ?? []);
  const dealIds = new Set(messages.flatMap(({ deals }) => deals.map(({ deal }) => deal.id)));
  return (
    <Screen
      title={t('toSend.title')}
      back="/"
      body="fixed"
      toolbar={dealIds.size >= MOST_LISTED && <Banner tone="neutral" message={t('toSend.older')} />}
      footer={
        messages.length > 0 && (
          <Button
            icon={SendHorizontal}
            label={t('toSend.start', { count: messages.length })}
            onPress={() => router.push('/to-send/all')}
          />
        )
      }
    >
      <AfterRestore>
        <List
          data={query.data}
          query={query}
          keyExtractor={({ partyId, deals }) => [partyId, deals[0]?.deal.id].join()}
          renderItem={({ item }) => <WaitingRow {...item} />}
          empty={{ icon: CheckCheck, title: t('toSend.empty'), message: t('toSend.emptyHint') }}
        />
      </AfterRestore>
    </Screen>
  );
}
