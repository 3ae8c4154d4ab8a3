import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { describe, expect, it } from '@jest/globals';
import { Platform } from 'react-native';
import checkServerUrl from '../../scripts/check-server-url';

type Element = { $: Record<string, string> };

const introspected = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  },
);
const { android, ios } = JSON.parse(introspected)._internal.modResults;
const names = (elements: Element[]) => elements.map(({ $ }) => $['android:name']);

if (Platform.OS === 'android') {
  describe('the manifest', () => {
    const { manifest } = android.manifest;
    const [application] = manifest.application;

    it('asks only for the internet and for reading contacts', () => {
      const asked = manifest['uses-permission'].filter(({ $ }: Element) => !$['tools:node']);
      expect(names(asked)).toEqual([
        'android.permission.INTERNET',
        'android.permission.READ_CONTACTS',
      ]);
    });

    it('may see both WhatsApp apps, and a browser for signing in', () => {
      const [queries] = manifest.queries;
      expect(names(queries.package)).toEqual(['com.whatsapp', 'com.whatsapp.w4b']);
      expect(queries.intent[0].data).toEqual([{ $: { 'android:scheme': 'https' } }]);
    });

    it('allows no cleartext traffic, and keeps the book out of backups', () => {
      expect(application.$).toMatchObject({
        'android:usesCleartextTraffic': 'false',
        'android:fullBackupContent': '@xml/secure_store_backup_rules',
        'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      });
    });

    it('answers dealbook:// links', () => {
      expect(application.activity[0]['intent-filter']).toContainEqual(
        expect.objectContaining({ data: [{ $: { 'android:scheme': 'dealbook' } }] }),
      );
    });
  });
} else {
  describe('Info.plist', () => {
    const { infoPlist } = ios;

    it('may ask about each WhatsApp scheme, and answers its own', () => {
      expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
        'whatsapp',
        'whatsapp-consumer',
        'whatsapp-smb',
      ]);
      expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('dealbook');
    });

    it("asks only for contacts, saying why, beside the development launcher's network", () => {
      expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
        'NSContactsUsageDescription',
        'NSLocalNetworkUsageDescription',
      ]);
      expect(infoPlist.NSContactsUsageDescription).toMatch(/add parties/);
    });

    it('allows no cleartext traffic to the internet', () => {
      expect(infoPlist.NSAppTransportSecurity).toEqual({
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      });
    });
  });
}

describe("the server's address", () => {
  const release = { dev: false, platform: Platform.OS };

  it.each([undefined, '', 'book.example.com', 'https://', 'http://book.example.com'])(
    'stops a release build when it is %j',
    (address) => expect(() => checkServerUrl(address, release)).toThrow('HTTPS'),
  );

  it('may be HTTPS in a release build, and HTTP in a development build', () => {
    expect(() => checkServerUrl('https://book.example.com', release)).not.toThrow();
    expect(() => checkServerUrl('http://localhost:4000', { ...release, dev: true })).not.toThrow();
  });
});
