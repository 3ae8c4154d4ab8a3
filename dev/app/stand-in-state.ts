import type { WhatsAppMessage } from '@dealbook/mobile/src/services/services';

export const SWITCH_LABELS = {
  permissionDenied: 'Contacts permission denied',
  limitedAccess: 'Contacts access limited',
  whatsAppMissing: 'WhatsApp missing',
  businessMissing: 'WhatsApp Business missing',
  handOffUnsure: 'Hand-off may miss the number',
  handOffFails: 'Hand-off fails',
};

export type Switch = keyof typeof SWITCH_LABELS;

export interface HandedOver extends WhatsAppMessage {
  app: string;
}

type Snapshot = Partial<Record<Switch, boolean>> & {
  lastMessage?: HandedOver;
  settingsOpened?: boolean;
};

/** What the dev panel and the stand-ins share. It lasts across a reload of the tab. */
export interface StandInState {
  read: () => Snapshot;
  change: (changes: Snapshot) => void;
  subscribe: (listener: () => void) => () => void;
}

const KEY = 'dev-panel';

export function createStandInState(storage: Storage): StandInState {
  let snapshot = JSON.parse(storage.getItem(KEY) ?? '{}') as Snapshot;
  const listeners = new Set<() => void>();
  return {
    read: () => snapshot,
    change: (changes) => {
      snapshot = { ...snapshot, ...changes };
      storage.setItem(KEY, JSON.stringify(snapshot));
      for (const listener of listeners) listener();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
