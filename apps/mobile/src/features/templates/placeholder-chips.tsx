import { placeholders } from '@dealbook/domain/templates/placeholders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip';

export function PlaceholderChips({ onInsert }: { onInsert: (text: string) => void }): ReactNode {
  const { t } = useTranslation('templates');
  const chips = placeholders
    .map((name) => `{${name}}`)
    .map((placeholder) => (
      <Chip
        key={placeholder}
        label={placeholder}
        accessibilityLabel={t('insert', { placeholder })}
        onPress={() => onInsert(placeholder)}
      />
    ));
  return <ChipRow>{chips}</ChipRow>;
}
