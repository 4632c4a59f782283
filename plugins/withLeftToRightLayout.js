const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, so Android must not mirror it on a phone with a right-to-left language. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
