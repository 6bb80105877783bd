// These ship untranspiled code, or ES modules only.
const TO_TRANSFORM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nativewind',
  '@gluestack-ui',
  '@gorhom',
  '@likashefqet',
  '@shopify',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/test/peers/'],
  modulePathIgnorePatterns: ['<rootDir>/(.expo|dist|ios|android)/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TO_TRANSFORM.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '\\.css$': '<rootDir>/test/support/styles.ts',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/set-up.js',
  globalTeardown: '<rootDir>/test/support/tear-down.js',
  testTimeout: 180_000,
  maxWorkers: 2,
};
