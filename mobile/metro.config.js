const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The contract workspace and the hoisted node_modules are in the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
});
