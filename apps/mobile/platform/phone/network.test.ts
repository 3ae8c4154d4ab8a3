import { setImmediate as settled } from 'node:timers/promises';
import { expect, it, jest } from '@jest/globals';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { phoneNetwork } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

function watch() {
  const reports: boolean[] = [];
  const stop = phoneNetwork.watch((connected) => reports.push(connected));
  return { reports, stop };
}

it('does not let a slow first reading undo a newer change', async () => {
  const { reports } = watch();
  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: true });
  await settled();
  expect(reports).toEqual([true]);
});

it('looks again on return to the app, and takes an unreadable state for connected', async () => {
  const { reports } = watch();
  await settled();
  jest.mocked(getNetworkStateAsync).mockRejectedValueOnce(new Error('No access'));
  jest.mocked(AppState.addEventListener).mock.calls[0][1]('active');
  await settled();
  expect(reports).toEqual([false, true]);
});

it('ignores an event that repeats the state, as Android sends when the signal strength changes', () => {
  const { reports } = watch();
  const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];
  emitState({ type: 'CELLULAR', isConnected: true });
  emitState({ type: 'CELLULAR', isConnected: true });
  expect(reports).toEqual([true]);
});

it.each([{ type: 'CELLULAR' }, { isInternetReachable: true }])(
  'reports a change to %j while connected',
  (change) => {
    const { reports } = watch();
    const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];
    const state = { type: 'WIFI', isConnected: true, isInternetReachable: false };
    emitState(state);
    emitState({ ...state, ...change });
    expect(reports).toEqual([true, true]);
  },
);

it('reports nothing once stopped', async () => {
  const { reports, stop } = watch();
  stop();
  await settled();
  expect(reports).toEqual([]);
});
