// Android mirrors the app on a phone set to Arabic or Hebrew. The app's text is English, and its
// swipes and the pipeline's drag assume a left-to-right layout.

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:supportsRtl'] = 'false';
    return config;
  });
