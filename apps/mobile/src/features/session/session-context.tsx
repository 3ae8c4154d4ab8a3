import { createSession, type Session } from '@dealbook/book/session/session';
import type { SessionState } from '@dealbook/book/session/session-state';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useServices } from '../../services/services-context';

const SessionContext = createContext<Session | null>(null);

/** The session lasts as long as the app does. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  useEffect(() => {
    void session.resume();
  }, [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs <SessionProvider> above it');
  return session;
}

export function useSessionState(): SessionState {
  const { state } = useSession();
  return useSyncExternalStore(state.subscribe, state.get);
}
