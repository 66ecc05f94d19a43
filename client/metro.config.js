const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(process.cwd());
// The browser's QR decoder is served with the app.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: `${__dirname}/global.css`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
