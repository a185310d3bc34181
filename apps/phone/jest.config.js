// Expo's own fetch is native code. With this, tests keep Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@op-engineering|standard-navigation|uuid|immer))',
  ],
  // op-sqlite's own back end for Node, which runs the same SQL on a real SQLite.
  moduleNameMapper: {
    '^@op-engineering/op-sqlite$': '<rootDir>/../../node_modules/@op-engineering/op-sqlite/node/dist/index.js',
    '^better-sqlite3$': '<rootDir>/tests/prebuilt-sqlite.js',
    '^lucide-react-native/icons/(.*)': '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: './tests/start-server.mjs',
  globalTeardown: './tests/stop-server.mjs',
  // The app leaves long timers running, such as the query cache's. They also stall workers, hence `--runInBand`.
  forceExit: true,
  testTimeout: 300_000,
};
