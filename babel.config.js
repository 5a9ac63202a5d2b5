const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

const reactNativePresetOptions = {
  // Without a version, Babel copies its newer helpers into every module that uses one.
  enableBabelRuntime: babelRuntimeVersion,
  // Keeps classes, which Hermes V1 runs natively. The default profile also targets legacy Hermes.
  unstable_transformProfile: 'hermes-stable',
};

module.exports = {
  presets: [['module:@react-native/babel-preset', reactNativePresetOptions], 'nativewind/babel'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: {
          '@config': './src/config',
          '@core': './src/core',
          '@features': './src/features',
          '@shared': './src/shared',
        },
      },
    ],
    // The allowlist keeps every other environment variable out of the bundle.
    ['module:react-native-dotenv', { allowlist: ['RELAY_URL'] }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  env: { production: { plugins: ['./src/config/releaseSettingsPlugin.js'] } },
};
