import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from './divider';
import { Stack, type LayoutProps } from './layout';
import { radius } from './theme/metrics';
import { themedStyles } from './theme/themed-styles';

export function Card({ style, ...props }: LayoutProps): ReactNode {
  const styles = useStyles();
  return <Stack gap="sm" padding="lg" {...props} style={[styles.card, style]} />;
}

/** A card of rows that reach its edges, with a line between each two. */
export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap="none" padding="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
