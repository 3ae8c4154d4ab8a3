import type { ReactNode } from 'react';
import { Columns } from '../../ui/columns';
import { maxWidths } from '../../ui/theme/metrics';
import { useIsWide } from '../../ui/use-is-wide';

/** Side by side at a desk, so that the whole deal is in view; one above the other on a phone. */
export function DeskPair({ children }: { children: ReactNode }): ReactNode {
  return <Columns minWidth={useIsWide() ? 280 : maxWidths.reading}>{children}</Columns>;
}
