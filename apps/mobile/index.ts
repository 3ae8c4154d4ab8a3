import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { connect } from './platform/connect';
import { phoneDevice } from './platform/phone/phone-device';
import { App } from './src/root';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address");

const services = connect(phoneDevice(), serverUrl);

registerRootComponent(() => createElement(App, { services }));
