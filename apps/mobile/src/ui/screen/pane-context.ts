import { createContext } from 'react';

/** An `inactive` pane is visible beside the current screen. */
export type PaneState = 'active' | 'inactive' | 'hidden';

/** The state of a pane that is outside the navigator, where `useIsFocused` is always true. */
export const PaneContext = createContext<PaneState>('active');
