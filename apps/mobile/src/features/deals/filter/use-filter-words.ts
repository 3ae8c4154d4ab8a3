import type { DealFilter } from '@dealbook/book/deals/deal-filter';
import { readFilterNames } from '@dealbook/book/deals/filter-choices';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../i18n/use-dates';
import { usePeriodName } from '../../reports/use-period-name';
import { useBookQuery } from '../../session/use-book-query';

interface FilterPart {
  label: string;
  /** Laid over the filter, it takes this part away. */
  removal: DealFilter;
}

interface FilterWords {
  /** One for each filter that is set. The search is not among them. */
  parts: FilterPart[];
  /** "“ganesh” · Jan 2027 · Confirmed", or "All deals" */
  summary: string;
}

function useDatesLabel({ from, to }: DealFilter): string | undefined {
  const { t } = useTranslation('deals');
  const { short } = useDates();
  const periodName = usePeriodName();
  if (!to) return from && t('filter.since', { date: short(from) });
  if (!from) return t('filter.until', { date: short(to) });
  return periodName({ from, to });
}

export function useFilterWords(filter: DealFilter): FilterWords {
  const { t } = useTranslation('deals');
  const { statuses, contactId, item, createdBy } = filter;
  const { data: names } = useBookQuery(['filterNames', contactId, createdBy], (book) =>
    readFilterNames(book, { contactId, createdBy }),
  );
  const party = names && (names.party ?? t('filter.unknownParty'));
  const creator = names && t('filter.by', { name: names.creator ?? t('formerMember') });
  const labelled: [string | undefined, DealFilter][] = [
    [useDatesLabel(filter), { from: undefined, to: undefined }],
    [statuses?.map((status) => t(`status.${status}`)).join(', '), { statuses: undefined }],
    [contactId && party, { contactId: undefined }],
    [item, { item: undefined }],
    [createdBy && creator, { createdBy: undefined }],
  ];
  const parts = labelled.flatMap(([label, removal]) => (label ? { label, removal } : []));
  const search = filter.search?.trim();
  const labels = [
    ...(search ? [t('filter.search', { search })] : []),
    ...parts.map(({ label }) => label),
  ];
  return { parts, summary: labels.length > 0 ? labels.join(' · ') : t('filter.all') };
}
