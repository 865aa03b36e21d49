// Runs every *.test.js in Node as native ES modules.
export default {
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  transform: {},
};
