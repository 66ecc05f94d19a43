const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const setAccentColor = (value) => (config) => ({
  ...config,
  modResults: Colors.assignColorValue(config.modResults, { name: 'colorAccent', value }),
});

const addAccentToTheme = (config) => ({
  ...config,
  modResults: Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  }),
});

/** Replaces AppCompat's teal in alerts, date and time pickers, and text cursors. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, setAccentColor(light)],
    [withAndroidColorsNight, setAccentColor(dark)],
    [withAndroidStyles, addAccentToTheme],
  ]);
};
