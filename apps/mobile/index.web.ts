import '@expo/metro-runtime';
import { browserDevice } from './platform/browser/browser-device';
import { mountInBrowser } from './platform/browser/mount';
import { connect } from './platform/connect';

mountInBrowser(connect(browserDevice(), location.origin));

void navigator.serviceWorker.register('/service-worker.js');
