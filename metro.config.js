const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_VARIABLES } = require('./scripts/buildVariables');

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a change must invalidate the transform cache.
  cacheVersion: BUILD_VARIABLES.map(name => process.env[name]).join(),
  resolver: {
    // Metro would otherwise watch the Python environment.
    blockList: [new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`)],
  },
});
