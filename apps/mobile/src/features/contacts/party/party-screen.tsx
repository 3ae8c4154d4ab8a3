import { findContact } from '@dealbook/book/contacts/find-contacts';
import { listDeals, type DealCursor } from '@dealbook/book/deals/list-deals';
import { partyName } from '@dealbook/domain/contacts/contact';
import { router, useLocalSearchParams } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/screen';
import { UnreadScreen } from '../../../ui/screen/unread-screen';
import { PartyPapers } from '../../bills/bill-links';
import { DealList } from '../../deals/deal-list';
import { useBookQuery, usePagedBookQuery } from '../../session/use-book-query';
import { AfterRestore } from '../../sync/after-restore';
import { ArchivedNotice, PartyMenu } from './party-menu';
import { PartyCard } from './party-card';
import { PartyTotals } from './party-totals';
import { StartDeal } from './start-deal';

export function PartyScreen(): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useBookQuery(['contact', id], (book) => findContact(book, id));
  const deals = usePagedBookQuery(['partyDeals', id], async (book, after: DealCursor | null) => {
    const page = await listDeals(book, { contactId: id }, { after });
    return { rows: page.deals, next: page.next };
  });
  const contact = found.data;
  if (!contact) {
    return <UnreadScreen title={t('contact')} back="/contacts" query={found} missing={t('gone')} />;
  }

  const categories = contact.categories.map((category) => t(`category.${category}`)).join(', ');
  const actions = (
    <>
      <Button
        variant="text"
        label={t('common:edit')}
        onPress={() => router.push(`/contacts/${id}/edit`)}
      />
      <PartyMenu contact={contact} />
    </>
  );
  return (
    <Screen
      title={partyName(contact)}
      subtitle={[categories, contact.city].filter(Boolean).join(' · ')}
      back="/contacts"
      body="fixed"
      actions={actions}
    >
      {!contact.archived && <StartDeal contact={contact} />}
      <DealList
        deals={deals.rows}
        query={deals}
        onEndReached={deals.loadMore}
        empty={{ icon: NotebookText, title: t('party.noDeals') }}
        ListHeaderComponent={
          <Stack gap="md" paddingX="lg" paddingY="xs">
            <ArchivedNotice contact={contact} />
            <PartyCard contact={contact} />
            <AfterRestore silent>
              {deals.rows && <PartyTotals contactId={id} />}
              <PartyPapers contact={contact} />
            </AfterRestore>
          </Stack>
        }
      />
    </Screen>
  );
}
