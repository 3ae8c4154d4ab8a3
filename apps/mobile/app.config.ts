import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Deal Book',
  slug: 'deal-book',
  scheme: 'dealbook',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
} satisfies ExpoConfig;
