import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../ui/fields/search-field';

interface DealSearchProps {
  search: string;
  onChange: (search: string) => void;
}

export function DealSearch({ search, onChange }: DealSearchProps): ReactNode {
  const { t } = useTranslation('deals');
  // The address follows the keys a moment later. Until it has, the field shows what was typed.
  const [ahead, setAhead] = useState<string | null>(null);
  if (ahead === search) setAhead(null);

  function type(text: string): void {
    setAhead(text.trimStart());
    onChange(text.trimStart());
  }

  return (
    <SearchField
      label={t('search')}
      value={ahead ?? search}
      maxLength={100}
      onChangeText={type}
      onBlur={() => setAhead(null)}
    />
  );
}
