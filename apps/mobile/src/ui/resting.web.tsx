import { useIsFocused } from 'expo-router';
import { Activity, useContext, type ReactNode } from 'react';
import { CoveredContext } from './screen/covered';

/**
 * A browser gives a covered screen no size. FlashList would measure each row as nothing, lose its
 * place, and ask for page after page to fill the room. So a covered list rests.
 */
export function Resting({ children }: { children: ReactNode }): ReactNode {
  const inFront = useIsFocused();
  const covered = useContext(CoveredContext);
  return <Activity mode={inFront && !covered ? 'visible' : 'hidden'}>{children}</Activity>;
}
