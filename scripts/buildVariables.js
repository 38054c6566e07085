/** The environment variables that a phone bundle contains. None of them is a secret. */
exports.BUILD_VARIABLES = [
  'APP_SERVER_URL',
  'APP_MAPBOX_TOKEN',
  'APP_SENTRY_DSN',
];
