const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The preview is its own Expo project, which uses the app's sources and packages.
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((directoryName) =>
  path.join(__dirname, '..', directoryName),
);

module.exports = config;
