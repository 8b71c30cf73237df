const { projects } = require('../../jest.config');

const { transformIgnorePatterns } = projects[0];

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/integration'],
  testEnvironment: 'node',
  testTimeout: 60_000,
  transformIgnorePatterns,
};
