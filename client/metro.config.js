const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: `${__dirname}/global.css`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
