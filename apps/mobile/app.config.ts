import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tethered Gallery',
  slug: 'tethered-gallery',
  version: '0.1.0',
  scheme: 'tetheredgallery',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tetheredgallery', supportsTablet: true },
  android: { package: 'app.tetheredgallery' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, baseUrl: '/app' },
};

export default config;
