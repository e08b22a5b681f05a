const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship ES modules or untranspiled source. Each entry matches as a prefix. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@gorhom',
  '@shopify/flash-list',
  '@native-html',
  '@jsamr',
  'reanimated-color-picker',
  'react-error-boundary',
  'entities',
  'stringify-entities',
  'character-entities',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'jsep',
  '@kayahr',
  '@turf',
  'robust-predicates',
  'point-in-polygon-hao',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The phone uses this entry. The package's CommonJS build crashes on import.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/tests/support/setupPhone.tsx'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/platform/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
