const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

const assignAccentColor = (value) => (modConfig) => {
  modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
  return modConfig;
};

function assignThemeAttribute(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Colours the date and time pickers and the text selection, which are otherwise AppCompat's teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, assignAccentColor(light)],
    [withAndroidColorsNight, assignAccentColor(dark)],
    [withAndroidStyles, assignThemeAttribute],
  ]);
};
