import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Network } from '../../src/services/services';

/** An unknown state counts as connected: a request that fails costs less than one never tried. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const phoneNetwork: Network = {
  watch: (onChange) => {
    // A reading that an event or the end of the watch has overtaken is dropped.
    let turn = 0;

    async function read(): Promise<void> {
      const startedAt = ++turn;
      const state = await getNetworkStateAsync().catch(() => ({}));
      if (turn === startedAt) onChange(isConnected(state));
    }

    const changes = addNetworkStateListener((state) => {
      turn++;
      onChange(isConnected(state));
    });
    // A suspended app misses the changes of that time.
    const returns = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void read();
    });
    void read();

    return () => {
      turn++;
      changes.remove();
      returns.remove();
    };
  },
};
