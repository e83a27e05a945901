const preset = require('jest-expo/jest-preset');

// UTC−8 in July. In UTC, code that confuses local and UTC dates would pass.
process.env.TZ ??= 'America/Anchorage';

const transformIgnorePatterns = preset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@shopify|@exodus/bytes|d3-|internmap|'),
);
// The d3 packages ship only .mjs files, which the preset does not transform.
const transform = { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] };
const nodeProject = {
  moduleNameMapper: preset.moduleNameMapper,
  transform,
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 120_000, // The first route test includes the Babel transform when the cache is empty.
  projects: [
    { ...nodeProject, displayName: 'lib', testMatch: ['<rootDir>/**/*.test.ts'] },
    {
      // iOS binds every number as REAL, as the lib project does. Android binds whole numbers as INTEGER.
      ...nodeProject,
      displayName: 'android-binding',
      testMatch: ['<rootDir>/lib/{db,services}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.property\\.test\\.ts$'],
      globals: { BINDS_INTEGERS: true },
    },
    {
      displayName: 'app',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '@shopify/react-native-skia/jestSetup',
        '<rootDir>/test/setUpNativeMocks.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setUpRouteTests.ts'],
      transform,
      transformIgnorePatterns,
    },
  ],
};
