const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Stops Firebase Messaging from requesting a push token at launch. On Android, expo-notifications
 * links it even when every notification is local.
 */
module.exports = function withFirebaseAutoInitDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modConfig;
  });
};
