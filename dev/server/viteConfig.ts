import { transformAsync } from '@babel/core';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

/** React Native libraries ship their browser implementations as `.web` files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const RELAY_PATHS =
  '^/(claim|token|follows|device|statuses|crash-reports|shares|health|socket\\.io)(/|$)';

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /\.vite|react-dom/ },
      code: /worklet|useAnimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

/** The browser preview. It forwards the relay's paths to `relayUrl`, so pages need no CORS. */
export function createViteConfig(
  mode: 'development' | 'production',
  relayUrl?: string,
): InlineConfig {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  // The widget library imports TurboModuleRegistry, which react-native-web lacks, for Android only.
  const moduleOptions = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

  return {
    configFile: false,
    root: DEV_DIRECTORY,
    publicDir: path.join(PROJECT_DIRECTORY, 'assets'),
    appType: 'mpa',
    mode,
    define,
    logLevel: 'warn',
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: {
      postcss: { plugins: [tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.ts'))] },
    },
    resolve: {
      tsconfigPaths: true,
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      rolldownOptions: {
        ...moduleOptions,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      rolldownOptions: {
        ...moduleOptions,
        input: ['index.html', 'phone.html'].map(page => path.join(DEV_DIRECTORY, page)),
      },
    },
    server: {
      host: '127.0.0.1',
      strictPort: true,
      proxy: relayUrl ? { [RELAY_PATHS]: { target: relayUrl, ws: true } } : {},
    },
  };
}
