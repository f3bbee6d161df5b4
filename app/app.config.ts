import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Seller Storefront',
  slug: 'seller-storefront',
  scheme: 'sellerstorefront',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
