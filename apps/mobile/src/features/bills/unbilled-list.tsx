import {
  totalUnbilled,
  unbilledParties,
  type BillScope,
  type UnbilledParty,
} from '@dealbook/book/bills/unbilled';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { matchesSearch, searchKey, searchWords } from '@dealbook/domain/text/search-key';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { SearchField } from '../../ui/fields/search-field';
import { Toggle } from '../../ui/fields/toggle';
import { FittedAmount } from '../../ui/fitted-amount';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTotalsQuery } from '../reports/use-totals-query';
import { ApplyAllRates } from './apply-all-rates';
import { IssueAll } from './issue-all';
import { openPreview } from './preview-address';

const FITS_ONE_SCREEN = 8;

interface UnbilledListProps {
  scope: BillScope;
  onScope: (scope: BillScope) => void;
  onAllIssued: () => void;
}

export function UnbilledList({ scope, onScope, onAllIssued }: UnbilledListProps): ReactNode {
  const { t } = useTranslation('bills');
  const [search, setSearch] = useState('');
  const [issuing, setIssuing] = useState(false);
  // Each batch is a commit, and summing the whole period after each would delay the next.
  const query = useTotalsQuery(['unbilled', scope], (book) => unbilledParties(book, scope), {
    paused: issuing,
  });
  const parties = query.data ?? [];
  const words = searchWords(search);
  const header = (
    <Stack gap="md" paddingX="lg" paddingY="md">
      <Card>
        <Stack>
          <Text variant="caption" color="muted">
            {t('unbilled', { parties: t('parties', { count: parties.length }) })}
          </Text>
          <FittedAmount text={formatRupees(totalUnbilled(parties))} />
        </Stack>
        <Toggle
          label={t('withUndelivered')}
          value={scope.withUndelivered}
          onChange={(withUndelivered) => onScope({ ...scope, withUndelivered })}
        />
        <IssueAll scope={scope} parties={parties} onIssuing={setIssuing} onIssued={onAllIssued} />
      </Card>
      {!issuing && parties.some(({ unpriced }) => unpriced > 0) && <ApplyAllRates scope={scope} />}
      {(parties.length > FITS_ONE_SCREEN || search !== '') && (
        <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      )}
    </Stack>
  );
  return (
    <List
      data={query.data?.filter(({ name }) => matchesSearch(searchKey(name), words))}
      query={query}
      filtered={words.length > 0}
      keyExtractor={({ partyId }) => partyId}
      renderItem={({ item }) => <PartyRow party={item} scope={scope} />}
      ListHeaderComponent={query.data && header}
      empty={{
        icon: CircleCheck,
        title: t('nothingToBill.title'),
        message: t('nothingToBill.message'),
      }}
    />
  );
}

function PartyRow({ party, scope }: { party: UnbilledParty; scope: BillScope }): ReactNode {
  const { t } = useTranslation('bills');
  const { partyId, name, deals, unpriced, paise } = party;
  const notes = [
    t('deals', { count: deals + unpriced }),
    unpriced > 0 && t('unpriced.count', { count: unpriced }),
  ];
  return (
    <ListRow
      title={name}
      subtitle={notes.filter(Boolean).join(' · ')}
      value={deals === 0 ? '—' : formatRupees(paise)}
      onPress={() => openPreview(partyId, scope)}
    />
  );
}
