import '../../src/platform/native/polyfills';
import { registerApp } from '../../src/platform/native/registerApp';
import { createOfflineBasemap } from '../basemap/style';
import { getDevServerUrl } from './serverUrl';

const serverUrl = process.env.APP_SERVER_URL || getDevServerUrl();

registerApp({
  serverUrl,
  allowsPlainHttp: true,
  mapboxToken: process.env.APP_MAPBOX_TOKEN,
  getBasemapStyle: createOfflineBasemap(serverUrl),
});
