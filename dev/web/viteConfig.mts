import path from 'node:path';

import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

// The libraries ship their own browser implementations as ".web" files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const GLOBALS = {__DEV__: 'true', global: 'globalThis'};

const WORKLET_LIBRARY_PATTERN =
  /node_modules[\\/](react-native-(reanimated|worklets|gesture-handler)|@gorhom)[\\/].*\.[jt]sx?$/;
const WORKLET_IMPORT_PATTERN = /from 'react-native-(reanimated|gesture-handler)'/;

/** Compiles worklets as Metro does; without it, gestures and animations fail silently. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const isAppFile = !filename.includes('node_modules');
    if (!(isAppFile ? WORKLET_IMPORT_PATTERN.test(code) : WORKLET_LIBRARY_PATTERN.test(filename))) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      cwd: PROJECT_DIRECTORY,
      configFile: false,
      parserOpts: {plugins: filename.endsWith('.ts') ? [] : ['jsx']},
      presets: ['@babel/preset-typescript'],
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      retainLines: true,
    });
    return {code: result?.code ?? code, map: null};
  },
};

export const viteConfig: InlineConfig = {
  configFile: false,
  root: import.meta.dirname,
  appType: 'mpa',
  define: GLOBALS,
  plugins: [workletsPlugin],
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
    tsconfigPaths: true,
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, '.cache/preview'),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      input: path.join(import.meta.dirname, 'app.html'),
      moduleTypes: {'.js': 'jsx'},
    },
  },
  optimizeDeps: {
    // It locates its .wasm file relative to its own URL.
    exclude: ['@sqlite.org/sqlite-wasm'],
    include: ['react/jsx-dev-runtime'],
    rolldownOptions: {
      plugins: [workletsPlugin],
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
      transform: {define: GLOBALS, jsx: {runtime: 'automatic'}},
    },
  },
};
