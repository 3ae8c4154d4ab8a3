import { createContext } from 'react';

/** True inside a pane that is hidden though its route is in front. */
export const CoveredContext = createContext(false);
