module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/bundles'],
  // Metro runs without its cache, as it does under Xcode and Gradle.
  testTimeout: 15 * 60_000,
};
