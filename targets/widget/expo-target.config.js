/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'CamberWidget',
  displayName: 'Camber',
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  colors: { $accent: '#FF8A45', $widgetBackground: '#0E0F11' },
};
