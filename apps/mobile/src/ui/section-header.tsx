import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { space } from './theme/metrics';
import { themedStyles } from './theme/themed-styles';

interface SectionHeaderProps {
  title: string;
  /** A count or a total, at the far end. */
  detail?: string;
  /** Brings its own margins, for a List, whose rows reach the edges. */
  inset?: boolean;
}

export function SectionHeader({ title, detail, inset }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={inset ? styles.inset : styles.plain}>
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted" figures>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  plain: { paddingTop: space.sm },
  inset: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.ground,
  },
}));
