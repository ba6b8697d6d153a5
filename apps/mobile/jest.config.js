const path = require('node:path');

const lucide = path.dirname(require.resolve('lucide-react-native'));

module.exports = {
  preset: 'jest-expo',
  // *.test.ts files need no React Native and run in Vitest.
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  testTimeout: 120_000,
  setupFiles: ['<rootDir>/jest.setup.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  // Jest runs CommonJS, so whatever ships as ES modules or Flow goes through Babel.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|uuid|axios))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': `${lucide}/icons/$1.js`,
  },
};
