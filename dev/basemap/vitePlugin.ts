import type { Connect, Plugin } from 'vite';
import { TILE_PATH } from './coverage';
import { createTileReader } from './tiles';

const TILE_URL_PATTERN = /^\/(\d{1,2})\/(\d+)\/(\d+)\.mvt$/;

function addTileRoute({ middlewares }: { middlewares: Connect.Server }) {
  let readTile: ReturnType<typeof createTileReader> | undefined;
  middlewares.use(TILE_PATH, (request, response, next) => {
    const match = TILE_URL_PATTERN.exec(request.url ?? '');
    if (!match) {
      return next();
    }
    readTile ??= createTileReader();
    response.setHeader('Content-Type', 'application/vnd.mapbox-vector-tile');
    response.setHeader('Cache-Control', 'max-age=86400');
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.end(
      readTile(Number(match[1]), Number(match[2]), Number(match[3])),
    );
  });
}

/** Serves Chicago's tiles at `/basemap` in `vite` and `vite preview`. */
export function serveOfflineBasemap(): Plugin {
  return {
    name: 'serve-offline-basemap',
    configureServer: addTileRoute,
    configurePreviewServer: addTileRoute,
  };
}
