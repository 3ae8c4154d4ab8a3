import { useIsFocused } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { CoveredContext } from './screen/covered';

/**
 * A browser gives a covered screen no size. FlashList would measure each row as nothing, lose its
 * place, and ask for page after page to fill the room. So a covered list rests.
 */
export function Resting({ children }: { children: ReactNode }): ReactNode {
  const inFront = useIsFocused();
  const covered = useContext(CoveredContext);
  // Not React's Activity: that ends FlashList's effects, after which it throws on a removed row.
  return <Freeze freeze={covered || !inFront}>{children}</Freeze>;
}
