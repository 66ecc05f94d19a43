const { withDangerousMod, withPlugins } = require('expo/config-plugins');

/** Google Maps crashes the app when it mounts without a key, so the Android build fails instead. */
module.exports = function withMaps(config, { androidKey }) {
  if (androidKey)
    return withPlugins(config, [['react-native-maps', { androidGoogleMapsApiKey: androidKey }]]);
  return withDangerousMod(config, [
    'android',
    () => {
      throw new Error('FOOTLIGHT_ANDROID_MAPS_KEY must hold a Maps SDK for Android API key.');
    },
  ]);
};
