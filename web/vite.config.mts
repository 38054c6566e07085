import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { subsetFonts } from './subsetFonts.mts';

const ROOT = path.resolve(import.meta.dirname, '..');
const COMPONENTS_DIRECTORY = path.join(ROOT, 'src/components');
const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.mjs', '.js'];
const RESOLVED_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];
// react-native-toast-message ships JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without the worklets plugin, an animated style never updates. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (
        !id.startsWith(path.join(ROOT, 'src')) ||
        !code.includes('react-native-reanimated')
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  publicDir: path.join(import.meta.dirname, 'public'),
  cacheDir: path.join(ROOT, '.cache/vite'),
  envDir: ROOT,
  envPrefix: 'APP_',
  plugins: [compileWorklets(), subsetFonts(path.join(ROOT, 'src')), react()],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: RESOLVED_EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: RESOLVED_EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    outDir: path.join(ROOT, 'dist/web'),
    emptyOutDir: true,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      // The components' index files would otherwise put every form field in the entry script.
      treeshake: {
        moduleSideEffects: id =>
          id.startsWith(COMPONENTS_DIRECTORY) ? false : undefined,
      },
    },
  },
}));
