const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // StatusBar keeps its setImmediate handle across tests. Node's clearImmediate, given a fake handle, stops all immediates.
  fakeTimers: {doNotFake: ['setImmediate', 'clearImmediate']},
  testTimeout: 120_000,
};
