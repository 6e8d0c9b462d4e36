import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const SERVER_PORT = process.env.PORT ?? 8787;
const PAGE_PATHS = ['index', 'app', 'stories'].map(name => path.resolve(`dev/${name}.html`));

/** Without this Babel pass, animated styles never update. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"](worklet|react-native-reanimated)['"]/ },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        compact: false,
        retainLines: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
} satisfies Plugin;

const resolveOptions = {
  // Libraries ship `.web.js` files. The app has none.
  extensions: ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'],
  // With `jsnext:main`, moment would load twice and its locale would register on the other copy.
  mainFields: ['browser', 'module', 'main'],
};

// react-native-toast-message ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [workletsPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { ...resolveOptions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: { resolve: resolveOptions, moduleTypes, plugins: [workletsPlugin] },
  },
  server: { host: '127.0.0.1', proxy: { '/extract': `http://127.0.0.1:${SERVER_PORT}` } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: PAGE_PATHS, moduleTypes },
  },
}));
