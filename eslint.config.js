const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importX = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A directory may import only from the layers listed after its own. */
const LAYERS = [
  ['src/core'],
  ['src/features/people', 'src/features/settings'],
  ['src/features/pairing', 'src/features/alerts', 'src/features/glances'],
  ['src/features/presence'],
  ['src/features/follows'],
  ['src/shared', 'src/config'],
  ['protocol'],
];

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-android-widget',
  'react-native-background-fetch',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-uuid',
  'react-native-vision-camera',
];

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'test/**', 'backend/tests/**'];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap(target =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter(from => from !== target)
      .map(from => ({ target, from, message: `${target} may import only from lower layers.` })),
  ),
);

const featureIndexZones = LAYERS.flat()
  .filter(directory => directory.startsWith('src/features/'))
  .map(feature => ({
    target: [...LAYERS.flat().filter(other => other !== feature), 'src/device', 'index.ts'],
    from: feature,
    except: ['./index.ts'],
    message: `Import ${feature} through its index.ts.`,
  }));

const shippedCodeZones = [
  {
    target: LAYERS.flat(),
    from: 'src/device',
    message: 'Only index.ts may import src/device.',
  },
  {
    target: ['index.ts', 'src', 'protocol', 'backend/src'],
    from: ['dev', 'test', 'bench', 'backend/tests'],
    message: 'Shipped code may not import development or test code.',
  },
  { target: ['src', 'protocol'], from: 'backend/src', message: 'Share code through protocol.' },
  { target: 'backend/src', from: 'src', message: 'Share code through protocol.' },
];

module.exports = typescript.config(
  { ignores: ['**/dist/', '**/build/', '**/.build/', 'ios/Pods/', 'vendor/', 'test-results/'] },
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['index.ts', '{src,protocol,backend/src,dev,bench}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{src,protocol,backend/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureIndexZones, ...shippedCodeZones] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['src/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: DEVICE_LIBRARIES, message: 'Use the injected DeviceServices.' }],
          paths: [
            {
              name: 'react-native',
              importNames: ['AppState', 'Linking', 'NativeModules'],
              message: 'Use the injected DeviceServices.',
            },
          ],
        },
      ],
    },
  },
  prettier,
);
