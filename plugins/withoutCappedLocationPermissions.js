const { withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-ble-plx declares the location permissions a second time, capped at API 30, which
 * breaks location requests on later versions. Mods run in reverse order, so list this before it.
 */
module.exports = function withoutCappedLocationPermissions(config) {
  return withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-permission-sdk-23'] = ['COARSE', 'FINE'].map((level) => ({
      $: { 'android:name': `android.permission.ACCESS_${level}_LOCATION`, 'tools:node': 'remove' },
    }));
    return mod;
  });
};
