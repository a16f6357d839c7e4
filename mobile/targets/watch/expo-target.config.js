/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'RoundbookWatch',
  displayName: 'Roundbook',
  // The phone's HealthKit import skips sources that start with the app's own bundle identifier.
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  frameworks: ['SwiftUI', 'HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
