/** Jest configuration for the tests in `directory`, which use Node's network and the built server. */
module.exports = function createNodeJestConfig(directory) {
  return {
    rootDir: `${__dirname}/..`,
    roots: [directory],
    testEnvironment: 'node',
    testMatch: ['**/*.spec.ts'],
    transformIgnorePatterns: ['/node_modules/(?!(nanoid|postgres|expo))'],
    testTimeout: 120_000,
  };
};
