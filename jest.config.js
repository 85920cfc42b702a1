const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/nativeMocks.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  // Metro needs no Babel config, so there is none for Jest to find.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { name: 'metro', platform } }],
  },
  moduleNameMapper: { '^d3-(contour|array)$': '<rootDir>/node_modules/d3-$1/dist/d3-$1.min.js' },
  clearMocks: true,
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
