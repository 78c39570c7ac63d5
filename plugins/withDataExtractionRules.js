const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The rules are in modules/ride-native/android/src/main/res/xml. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
