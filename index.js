import './src/platform/native/polyfills';
import { registerApp } from './src/platform/native/registerApp';

registerApp({
  serverUrl: process.env.APP_SERVER_URL,
  mapboxToken: process.env.APP_MAPBOX_TOKEN,
  sentryDsn: process.env.APP_SENTRY_DSN,
});
