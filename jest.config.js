// Packages that ship untranspiled JSX, Flow or ES modules only.
const transformedPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@mapbox',
  '@maplibre',
  '@op-engineering',
  '@sayem314',
  'd3-random',
  'flatbush',
  'flatqueue',
  'geojson-vt',
  'marked',
  'osm-pbf-parser-node',
  'pbf',
  'polylabel',
  'react-error-boundary',
  'saxen',
  'potpack',
  'standard-navigation',
  'suncalc',
  'tinyqueue',
  'uuid',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  // Global lookups are slow in Jest's sandbox, and geometry code calls Math constantly.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/pack'],
};

const createNodeProject = name => ({
  ...sharedOptions,
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {'\\.m?[jt]sx?$': ['babel-jest', {envName: 'node'}]},
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit'),
    {...createNodeProject('integration'), globalSetup: '<rootDir>/test/support/setUpSamplePack.ts'},
    {
      ...createNodeProject('browser'),
      globalSetup: '<rootDir>/test/support/setUpPreview.ts',
      globalTeardown: '<rootDir>/test/support/tearDownPreview.ts',
    },
    createNodeProject('data'),
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      globalSetup: '<rootDir>/test/support/setUpSamplePack.ts',
      // Metro loads these sources. In the CommonJS build, gesture callbacks do not become worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      transform: {'\\.mjs$': 'babel-jest'},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
      testMatch: ['<rootDir>/test/{acceptance,native,screens}/**/*.test.{ts,tsx}'],
    },
  ],
};
