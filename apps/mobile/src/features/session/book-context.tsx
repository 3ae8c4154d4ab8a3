import type { Book } from '@dealbook/book/book';
import type { Account } from '@dealbook/book/ports/auth-provider';
import type { OpenState } from '@dealbook/book/session/session-state';
import type { Sync } from '@dealbook/book/sync/sync';
import type { SyncStatus } from '@dealbook/book/sync/sync-status';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context';
import { followBook } from './follow-book';

const BookContext = createContext<OpenState | null>(null);

export function BookProvider({
  open,
  children,
}: {
  open: OpenState;
  children: ReactNode;
}): ReactNode {
  const { book, sync } = open;
  const { network } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => followBook(queryClient, book, () => sync.status.get().restore !== null),
    [queryClient, book, sync],
  );

  useEffect(
    () => network.watch((connected) => (connected ? sync.wake() : sync.networkLost())),
    [network, sync],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') sync.wake();
    });
    return () => subscription.remove();
  }, [sync]);

  return <BookContext value={open}>{children}</BookContext>;
}

function useOpenState(): OpenState {
  const open = useContext(BookContext);
  if (!open) throw new Error('Only routes under (book) have an open book');
  return open;
}

export function useBook(): Book {
  return useOpenState().book;
}

export function useAccount(): Account {
  return useOpenState().account;
}

export function useSync(): Sync {
  return useOpenState().sync;
}

export function useSyncStatus(): SyncStatus {
  const { status } = useSync();
  return useSyncExternalStore(status.subscribe, status.get);
}
