const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration of an Expo project that renders this app. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: require.resolve('./src/shared/styles/global.css'),
    configPath: require.resolve('./tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
