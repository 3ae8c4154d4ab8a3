import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Network } from '../../src/services/services';

export const phoneNetwork: Network = {
  watch: (onChange) => {
    // Incremented by each read, event and unsubscribe, so that a superseded read is dropped.
    let generation = 0;
    let lastStateKey: string | undefined;

    /** Android emits an event for every change of signal strength, and each report starts a sync. */
    function reportIfChanged({ type, isConnected, isInternetReachable }: NetworkState): void {
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === lastStateKey) return;
      lastStateKey = stateKey;
      // An unknown state counts as connected, so that requests are still attempted.
      onChange(isConnected !== false);
    }

    async function readState(): Promise<void> {
      const readGeneration = ++generation;
      const state = await getNetworkStateAsync().catch(() => ({}));
      if (generation === readGeneration) reportIfChanged(state);
    }

    const networkSubscription = addNetworkStateListener((state) => {
      generation++;
      reportIfChanged(state);
    });
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readState();
    });
    void readState();

    return () => {
      generation++;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
