/** Metro builds the phone bundles, with NativeWind's styles and Sentry's debug ids. */
const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const CONTRACT_DIRECTORY = path.resolve(__dirname, '../server/src/contract');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro fails on a watch folder that does not exist.
  watchFolders: [CONTRACT_DIRECTORY].filter(existsSync),
  resolver: {
    // The contract's imports resolve to the app's packages, so each is bundled once.
    nodeModulesPaths: [path.resolve(__dirname, 'node_modules')],
  },
});

module.exports = withSentryConfig(
  withNativeWind(config, { input: './global.css', inlineRem: 16 }),
  {
    includeWebReplay: false,
    includeWebFeedback: false,
  },
);
