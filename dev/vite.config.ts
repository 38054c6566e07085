import path from 'node:path';
import { createLogger, defineConfig, mergeConfig, type UserConfig } from 'vite';
import createWebConfig from '../web/vite.config.mts';
import { serveOfflineBasemap } from './basemap/vitePlugin';
import { getDevStack } from './stack/settings';

// Every path except / and /app belongs to the server.
const SERVER_PATH_PATTERN = '^/(?!(app)?(/|\\?|$))';

/** Drops proxy errors: each server restart causes some, and their URLs can hold ingest keys. */
function createQuietLogger() {
  const logger = createLogger('warn', { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/proxy (socket )?error/.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(environment => {
  const stack = getDevStack();
  const listener = {
    host: stack.host,
    port: stack.port,
    strictPort: true,
    proxy: {
      [SERVER_PATH_PATTERN]: {
        target: stack.apiUrl,
        ws: true,
      },
    },
  };
  return mergeConfig(createWebConfig(environment), {
    root: path.join(__dirname, 'web'),
    logLevel: 'warn',
    customLogger: createQuietLogger(),
    plugins: [serveOfflineBasemap()],
    server: listener,
    preview: listener,
    build: {
      outDir: path.join(stack.cacheDirectory, 'web'),
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  } satisfies UserConfig);
});
