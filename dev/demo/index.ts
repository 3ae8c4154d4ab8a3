import '@expo/metro-runtime';
import { mountInBrowser } from '@dealbook/mobile/platform/browser/mount';
import type { SentCode } from '../app/panel/latest-code';
import { standInDevice } from '../app/stand-in-device';
import { demoAuth } from './demo-auth';
import { demoSyncClient } from './demo-sync-client';

let latestCode: SentCode | null = null;

const device = standInDevice(() => Promise.resolve(latestCode));
const serverUrl = location.origin;

mountInBrowser({
  ...device,
  serverUrl,
  auth: demoAuth(localStorage, (sent) => (latestCode = sent)),
  syncClient: demoSyncClient(device, serverUrl),
});
