const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  transformIgnorePatterns: ['/node_modules/(?!(.*react-native|expo|@expo|@op-engineering|uuid|immer))'],
  // op-sqlite's own back end for Node, which runs the same SQL on a real SQLite.
  moduleNameMapper: {
    '^@op-engineering/op-sqlite$': '<rootDir>/../../node_modules/@op-engineering/op-sqlite/node/dist/index.js',
  },
});

module.exports = { projects: [project('ios'), project('android')] };
