const { AndroidConfig, withInfoPlist, withStringsXml } = require('expo/config-plugins');

function withIosDisplayName(config, name) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.CFBundleDisplayName = name;
    return modConfig;
  });
}

function withAndroidLabel(config, name) {
  return withStringsXml(config, (modConfig) => {
    const label = AndroidConfig.Resources.buildResourceItem({ name: 'app_name', value: name });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([label], modConfig.modResults);
    return modConfig;
  });
}

/** Shows `name` under the app's icon, where `expo.name` would be truncated. */
module.exports = function withHomeScreenName(config, { name }) {
  return withAndroidLabel(withIosDisplayName(config, name), name);
};
