import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedAmount } from '../fitted-amount';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import type { ChartProps } from './plot';

interface ChartReadoutProps extends ChartProps {
  count: number;
  value: string;
  caption: string;
  onOpen: () => void;
}

/** The selected mark in words, with steps to its neighbours for a keyboard or a screen reader. */
export function ChartReadout({
  label,
  selected,
  count,
  value,
  caption,
  onSelect,
  onOpen,
}: ChartReadoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="group" aria-label={label} gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={t('earlier')}
        disabled={selected === 0}
        onPress={() => onSelect(selected - 1)}
      />
      <Tappable
        role="button"
        label={`${value}, ${caption}`}
        aria-live="polite"
        feedback="dim"
        onPress={onOpen}
        style={styles.reading}
      >
        <FittedAmount variant="strong" color="accent" align="center" text={value} />
        <Text variant="caption" color="accent" align="center">
          {caption}
        </Text>
      </Tappable>
      <IconButton
        icon={ChevronRight}
        label={t('later')}
        disabled={selected === count - 1}
        onPress={() => onSelect(selected + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  reading: {
    flex: 1,
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
}));
