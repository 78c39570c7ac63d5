const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager adds the `fetch` background mode, which the location task does not use and App
 * Review questions. Mods run in reverse order, so list this before it.
 */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
