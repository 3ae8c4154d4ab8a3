import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { browserDevice } from './platform/browser/browser-device';
import { connect } from './platform/connect';
import { App } from './src/root';

const services = connect(browserDevice(), location.origin);

registerRootComponent(() => createElement(App, { services }));
