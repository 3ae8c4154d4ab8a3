import '@expo/metro-runtime';
import { browserDevice } from '@dealbook/mobile/platform/browser/browser-device';
import { connect } from '@dealbook/mobile/platform/connect';
import { App } from '@dealbook/mobile/src/root';
import { registerRootComponent } from 'expo';

const services = connect(browserDevice(), process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin);

registerRootComponent(() => <App services={services} />);
