const { AndroidConfig, withPlugins } = require('expo/config-plugins');

const HEALTH_CONNECT_PERMISSIONS = [
  'SLEEP',
  'HEART_RATE_VARIABILITY',
  'RESTING_HEART_RATE',
  'HEART_RATE',
  'EXERCISE',
  'EXERCISE_ROUTES',
  'DISTANCE',
  'HEALTH_DATA_IN_BACKGROUND',
  'HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.READ_${name}`);
const HEALTH_CONNECT_MIN_SDK_VERSION = 26;

const HEALTHKIT_OPTIONS = {
  // The app polls from its own background task and uses no HealthKit background delivery.
  background: false,
  NSHealthShareUsageDescription:
    'Roundbook reads your sleep, heart rate and workouts to score your readiness and fill in your training log.',
  NSHealthUpdateUsageDescription: 'Roundbook saves the sessions that you record on your watch.',
};

module.exports = function withHealth(config) {
  return withPlugins(config, [
    ['@kingstinct/react-native-healthkit', HEALTHKIT_OPTIONS],
    [AndroidConfig.Permissions.withPermissions, HEALTH_CONNECT_PERMISSIONS],
    ['expo-build-properties', { android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK_VERSION } }],
    'expo-background-task',
  ]);
};
