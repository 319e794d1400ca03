const ES_MODULES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

const common = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/support/ZonedEnvironment.js',
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

/**
 * Runs test/phone with modules resolved as Metro does for one platform. Tests
 * in a folder named after a platform run only there.
 */
const phone = platform => ({
  ...common,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: [
    '<rootDir>/test/phone/*.test.js',
    `<rootDir>/test/phone/${platform}-only/*.test.js`,
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'core',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
    },
    phone('android'),
    phone('ios'),
  ],
};
