// Expo's CLI calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push('sql');
  return config;
};
