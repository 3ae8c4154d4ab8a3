import { placeholders } from '@dealbook/domain/templates/placeholders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip';

export function PlaceholderChips({ onInsert }: { onInsert: (text: string) => void }): ReactNode {
  const { t } = useTranslation('templates');
  const chips = placeholders.map((name) => (
    <Chip
      key={name}
      label={t(`placeholder.${name}`)}
      accessibilityLabel={t('insert', { placeholder: t(`placeholder.${name}`) })}
      onPress={() => onInsert(`{${name}}`)}
    />
  ));
  return <ChipRow>{chips}</ChipRow>;
}
