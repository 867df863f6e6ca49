const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Screen tests format instants in the process's time zone.
process.env.TZ = 'UTC';

const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

// Jest loads every module as CommonJS, where import.meta does not exist.
const NODE_TRANSFORM = [
  'babel-jest',
  {
    configFile: false,
    plugins: ['babel-plugin-transform-import-meta', '@babel/plugin-transform-modules-commonjs'],
  },
];

function buildPhoneProject(displayName, { watchPlugins, ...platformPreset }) {
  return {
    ...platformPreset,
    ...SHARED_OPTIONS,
    displayName,
    testMatch: ['<rootDir>/{app,src}/**/*.test.{js,jsx}'],
    transform: { '/(server|domain)/.+\\.js$': NODE_TRANSFORM, ...platformPreset.transform },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestPhoneSetup.js'],
    // The React Native build of axios needs XMLHttpRequest; its Node build sends real HTTP here.
    moduleNameMapper: { ...platformPreset.moduleNameMapper, '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'node',
      testMatch: ['<rootDir>/{domain,server,dev,plugins,benchmark}/**/*.test.js'],
      transform: { '\\.js$': NODE_TRANSFORM },
      globalSetup: '<rootDir>/dev/testing/jestGlobalSetup.js',
      globalTeardown: '<rootDir>/dev/testing/jestGlobalTeardown.js',
    },
    buildPhoneProject('android', getAndroidPreset()),
    buildPhoneProject('ios', getIOSPreset()),
  ],
};
