/// <reference types="vite/client" />
import { createWebPlatform } from '../src/platform/web';
import {
  createMapboxBasemap,
  createWebMapSurface,
} from '../src/platform/web/map';
import { renderApp } from './renderApp';

renderApp(
  createWebPlatform({
    MapSurface: createWebMapSurface(
      createMapboxBasemap(import.meta.env.APP_MAPBOX_TOKEN),
    ),
    sentryDsn: import.meta.env.APP_SENTRY_DSN,
  }),
);
