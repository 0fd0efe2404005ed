const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment has enough files to exhaust the system's file watchers.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/]\.[^\\/]+([\\/]|$)/,
].flat();

module.exports = config;
