import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius } from '../../ui/theme/metrics';
import { themedStyles } from '../../ui/theme/themed-styles';

/** WhatsApp shows *this* in bold. Splitting by it leaves the bold runs at the odd places. */
const BOLD = /\B\*([^\s*](?:[^*\n]*[^\s*])?)\*\B/;

/** A message as its recipient will see it. */
export function MessageBubble({ label, text }: { label: string; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={label} paddingX="lg" paddingY="md" style={styles.bubble}>
      <Text>
        {text.split(BOLD).map((run, place) =>
          place % 2 === 0 ? (
            run
          ) : (
            <Text key={place} variant="strong">
              {run}
            </Text>
          ),
        )}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    backgroundColor: colors.accentSoft,
    borderRadius: radius.sheet,
    borderTopRightRadius: radius.badge,
    // A link that was selected and copied from here would never be recorded, so never work.
    userSelect: 'none',
  },
}));
