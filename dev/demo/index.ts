import '@expo/metro-runtime';
import { mountInBrowser } from '@dealbook/mobile/platform/browser/mount';
import type { SentCode } from '../app/panel/latest-code';
import { standInDevice } from '../app/stand-in-device';
import { createJournalledClient } from '../stand-ins/journalled-client';
import { demoAuth } from './demo-auth';
import { demoJournal } from './demo-journal';

let latestCode: SentCode | null = null;

const device = standInDevice(() => Promise.resolve(latestCode));

mountInBrowser({
  ...device,
  serverUrl: location.origin,
  auth: demoAuth(localStorage, (sent) => (latestCode = sent)),
  syncClient: createJournalledClient(device.clock, demoJournal(device.databases)),
});
