import { createContext, type RefObject } from 'react';

/** Asks the user, and resolves to true if the changed form may be discarded. */
export type ConfirmDiscard = () => Promise<boolean>;

/** Holds the focused screen's `ConfirmDiscard` while its form is changed, and otherwise null. */
export const LeaveGuardContext = createContext<RefObject<ConfirmDiscard | null> | null>(null);
