const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The shared rules and the hoisted packages both live above this workspace.
  watchFolders: ['../domain', '../node_modules'].map(folder => path.join(__dirname, folder)),
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
