const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/.expo', '<rootDir>/dist'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED.join('|')}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/native/phone/noStyles.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
