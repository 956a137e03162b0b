const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Runs a module when it is first used, so the start skips most of the router and of React Native.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
