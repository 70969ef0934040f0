import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

import { createPdfPlugin } from './chromium/pdfPlugin.mts';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Libraries ship their browser builds as `.web.*` files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_IMPORT = /react-native-(reanimated|worklets|gesture-handler)/;

/** Runs the Babel plugin that Metro runs, over the app's files that can contain worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ }, code: WORKLET_IMPORT },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('./preview'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [workletsPlugin, react(), createPdfPlugin(resolvePath('../assets/fonts'))],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    // Both locate a worker or a WebAssembly file relative to their own modules.
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
  },
  build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  // op-sqlite's worker requires this module only under Metro.
  worker: { format: 'es', rolldownOptions: { external: [/opsqlite-web-wasm-asset/] } },
  server: {
    host: '127.0.0.1',
    fs: { allow: [resolvePath('..')] },
    // sqlite-wasm needs cross-origin isolation.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
}));
