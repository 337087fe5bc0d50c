const { subscribe } = require('node:diagnostics_channel');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');
const isolationHeaders = require('../scripts/support/isolation-headers.json');

// Isolation lets the CPU workers share memory. Metro's enhanceMiddleware does not see requests for "/".
subscribe('http.server.request.start', ({ response }) => {
  response.setHeaders(new Map(Object.entries(isolationHeaders)));
});

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = releaseConfig.resolver.assetExts;
config.watchFolders = [releaseConfig.projectRoot];

module.exports = config;
