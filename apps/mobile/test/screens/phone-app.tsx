import './native-modules';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { format } from 'node:util';
import { afterAll, expect, jest } from '@jest/globals';
import { act, configure, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createLocalAuth, localAccount } from '../../../../dev/stand-ins/local-auth';
import { createMemorySyncClient } from '../../../../dev/stand-ins/memory-sync-client';
import { phoneDatabases } from '../../platform/phone/databases';
import { phoneWhatsApp } from '../../platform/phone/whatsapp';
import { systemClock } from '../../platform/system-clock';
import { ServicesContext } from '../../src/services/services-context';
import { folder } from '../fake-op-sqlite';
import { nativeFaults } from './native-faults';

const ROUTES_FOLDER = path.join(__dirname, '../../src/app');

export const routeFiles = getMockContext(ROUTES_FOLDER);

// Compiling the app for the first time takes longer than a test may.
for (const file of routeFiles.keys()) routeFiles(file);

const PHONEBOOK = [{ id: '1', name: 'Suresh Rathore', firm: null, numbers: ['90000 00301'] }];

const complaints: string[] = [];

configure({ asyncUtilTimeout: 5000 });
afterAll(() => rmSync(folder, { recursive: true }));

/** The phone's own database and WhatsApp code, on the stand-ins for sign-in and the server. */
export function phoneServices(signedInAs?: string) {
  const codes: string[] = [];
  return {
    codes,
    serverUrl: 'https://deals.example.com',
    auth: createLocalAuth(
      ({ code }) => codes.push(code),
      signedInAs ? localAccount(signedInAs) : null,
    ),
    syncClient: createMemorySyncClient(systemClock),
    databases: phoneDatabases,
    clock: systemClock,
    randomBytes,
    network: { watch: () => () => undefined },
    phonebook: { requestAccess: async () => 'granted', entries: async () => PHONEBOOK },
    whatsApp: phoneWhatsApp,
    clipboard: { copy: jest.fn() },
    dialler: { call: jest.fn() },
    files: { share: jest.fn(), sharePdf: jest.fn(), pick: jest.fn() },
    signInBrowser: { returnUrl: 'dealbook://social-return', open: jest.fn() },
    languages: { preferred: () => ['en-IN'], remember: jest.fn() },
  };
}

export function launch(services) {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  }
  renderRouter(ROUTES_FOLDER, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

/** Lets reads, and the reads that they lead to, come back. */
export async function settle() {
  for (let round = 0; round < 6; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Nothing on screen would trip a phone, and nothing has been logged. */
export function expectSound(where: string) {
  const faults = new Set([...nativeFaults(screen.toJSON()), ...complaints.splice(0)]);
  expect([...faults].map((fault) => `${where}: ${fault}`)).toEqual([]);
}
