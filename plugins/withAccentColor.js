// Android's date pickers and text selection handles use colorAccent, which is teal by default.

const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

/** @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>} */
module.exports = (expoConfig, { light, dark }) =>
  withPlugins(expoConfig, [
    [withAndroidColors, (config) => addColor(config, light)],
    [withAndroidColorsNight, (config) => addColor(config, dark)],
    [withAndroidStyles, addThemeItem],
  ]);

function addColor(config, value) {
  config.modResults = Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
  return config;
}

function addThemeItem(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}
