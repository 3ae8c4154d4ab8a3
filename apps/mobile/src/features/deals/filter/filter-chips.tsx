import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui/chip';
import type { FilterProps } from './filter-props';
import { FilterSheet } from './filter-sheet';
import { useFilterWords } from './use-filter-words';

/** The chip that opens the filters, and one to remove each filter that is set. */
export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation('deals');
  const { parts } = useFilterWords(filter);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip icon={SlidersHorizontal} label={t('filter.title')} onPress={() => setOpen(true)} />
      {parts.map(({ label, removal }) => (
        <Chip
          key={Object.keys(removal).join()}
          selected
          label={label}
          accessibilityLabel={t('filter.remove', { filter: label })}
          trailingIcon={X}
          onPress={() => onChange({ ...filter, ...removal })}
        />
      ))}
      {open && <FilterSheet filter={filter} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
