import type { Language } from '@dealbook/domain/text/language';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'com.dealbook.app';
const LEDGER_GREEN = '#0B4F3C';

/** Expo's template and the libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
];

const INTER = [
  {
    weight: 400,
    path: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  },
  {
    weight: 600,
    path: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  },
];

/** iOS shows this when it asks for the phonebook. */
const PHONEBOOK_REASON = {
  en: 'Deal Book shows your phonebook so that you can add parties without typing. It saves only the ones that you pick.',
  hi: 'Deal Book आपकी फ़ोनबुक दिखाती है, ताकि आप बिना टाइप किए पार्टियाँ जोड़ सकें। सिर्फ़ आपके चुने हुए नाम सेव होते हैं।',
  gu: 'Deal Book તમારી ફોનબુક બતાવે છે, જેથી તમે ટાઇપ કર્યા વગર પાર્ટીઓ ઉમેરી શકો. તમે પસંદ કરો તે જ નામ સેવ થાય છે.',
} satisfies Record<Language, string>;

export default {
  name: 'Deal Book',
  slug: 'deal-book',
  version,
  scheme: 'dealbook',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(PHONEBOOK_REASON).map(([language, reason]) => [
      language,
      { ios: { NSContactsUsageDescription: reason } },
    ]),
  ),
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LEDGER_GREEN,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: ['whatsapp', 'whatsapp-consumer', 'whatsapp-smb'],
      // Local networking lets a development build reach a server on the same Wi-Fi.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: LEDGER_GREEN },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: Object.keys(PHONEBOOK_REASON) }],
    '@react-native-community/datetimepicker',
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] },
        ios: { fonts: INTER.map((font) => font.path) },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-contacts', { contactsPermission: PHONEBOOK_REASON.en }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: LEDGER_GREEN },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // A development build's own manifest overrides this.
          usesCleartextTraffic: false,
          manifestQueries: { package: ['com.whatsapp', 'com.whatsapp.w4b'] },
        },
      },
    ],
  ],
} satisfies ExpoConfig;
