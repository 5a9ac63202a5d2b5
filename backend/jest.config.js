module.exports = {
  roots: ['<rootDir>/tests'],
  transform: { '\\.ts$': '<rootDir>/tests/support/transformer.js' },
  globalSetup: '<rootDir>/tests/support/buildRelay.ts',
  setupFilesAfterEnv: ['<rootDir>/tests/support/cleanup.ts'],
  testTimeout: 60_000,
  // Each worker opens up to 24 of PostgreSQL's default 100 connections.
  maxWorkers: 2,
};
