// The native halves of the libraries that the screens use. Import this before the app.
import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import '../fake-native-share';

for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${kind}Picker`] = { open: async () => ({ action: 'dismissedAction' }) };
}

jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('../fake-op-sqlite'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// As FlashList's own jestSetup does. That file also swaps in an export which the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(80),
  };
});
