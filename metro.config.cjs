const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Runs a module when it is first used, so the start skips most of the router and of React Native.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Set only for the build that `npm run test:phone` runs in a browser.
if (process.env.TAKES_PHONE_FILES === 'true') {
  config.resolver.resolveRequest = require('./scripts/phoneInBrowser/resolveRequest.cjs');
}

module.exports = config;
