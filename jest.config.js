// Packages that publish ES modules or untranspiled React Native source.
const TRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/tests/support/setup-jest.ts'],
  // The first test of a file also loads React Native's lazily required modules.
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
