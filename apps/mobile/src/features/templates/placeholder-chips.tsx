import { placeholders } from '@dealbook/domain/templates/placeholders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { useIsWide } from '../../ui/use-is-wide';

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
  // A mouse cannot swipe a row sideways.
  return useIsWide() ? (
    <Row wrap style={{ rowGap: 0 }}>
      {chips}
    </Row>
  ) : (
    <ChipRow>{chips}</ChipRow>
  );
}
