import { creatorNames } from '@dealbook/book/deals/creators';
import { itemChoices, partyChoices, readFilterNames } from '@dealbook/book/deals/filter-choices';
import { countDeals } from '@dealbook/book/deals/filtered-deals';
import { dealStatuses } from '@dealbook/domain/deals/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { ChoiceChips, MultiChoiceChips } from '../../../ui/fields/choice-chips';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/overlays/sheet';
import { useBookQuery } from '../../session/use-book-query';
import { ChoiceFilter } from './choice-filter';
import { DateFilter } from './date-filter';
import type { FilterProps } from './filter-props';

const MOST_COUNTED = 99;

/** Each choice applies at once, so closing the sheet in any way loses none. */
export function FilterSheet({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('deals');
  const { contactId } = filter;
  const { data: names } = useBookQuery(['filterNames', contactId], (book) =>
    readFilterNames(book, { contactId }),
  );
  return (
    <Sheet
      open
      title={t('filter.title')}
      onClose={onClose}
      footer={<Footer filter={filter} onChange={onChange} onClose={onClose} />}
    >
      <DateFilter filter={filter} onChange={onChange} />
      <MultiChoiceChips
        label={t('filter.status')}
        options={dealStatuses.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={filter.statuses ?? []}
        onChange={(statuses) => onChange({ ...filter, statuses })}
      />
      <Columns>
        <ChoiceFilter
          label={t('filter.party')}
          anyLabel={t('filter.anyParty')}
          searchLabel={t('filter.searchParties')}
          chosen={names?.party}
          readChoices={partyChoices}
          onChoose={(chosen) => onChange({ ...filter, contactId: chosen })}
        />
        <ChoiceFilter
          label={t('filter.item')}
          anyLabel={t('filter.anyItem')}
          searchLabel={t('filter.searchItems')}
          chosen={filter.item}
          readChoices={itemChoices}
          onChoose={(item) => onChange({ ...filter, item })}
        />
      </Columns>
      <CreatorFilter filter={filter} onChange={onChange} />
    </Sheet>
  );
}

function CreatorFilter({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation('deals');
  const { data: names } = useBookQuery(['creatorNames'], creatorNames);
  return (
    <ChoiceChips<string | undefined>
      label={t('filter.creator')}
      options={[
        { value: undefined, label: t('filter.anyone') },
        ...Array.from(names ?? [], ([value, label]) => ({ value, label })),
      ]}
      value={filter.createdBy}
      onChange={(createdBy) => onChange({ ...filter, createdBy })}
    />
  );
}

function Footer({ filter, onChange, onClose }: FilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['deals', 'common']);
  const { data: count } = useBookQuery(
    ['dealCount', filter, MOST_COUNTED],
    (book) => countDeals(book, filter, MOST_COUNTED + 1),
    { keepPrevious: true },
  );
  const label =
    count === undefined
      ? t('common:done')
      : t('filter.show', {
          count,
          amount: count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count),
        });
  return (
    <Row gap="lg">
      <Button
        variant="text"
        label={t('filter.clear')}
        onPress={() => onChange({ search: filter.search })}
      />
      <Button grow label={label} onPress={onClose} />
    </Row>
  );
}
