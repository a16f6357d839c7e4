// The round timer's sounds, and what its notifications need to ring on time.
const { AndroidConfig, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const SOUNDS = ['start', 'warning', 'end'].map((kind) => `./assets/sounds/round_${kind}.wav`);

// Without an exact alarm, Android delays a notification by up to several minutes.
const ANDROID_PERMISSIONS = ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM', 'VIBRATE'].map(
  (name) => `android.permission.${name}`,
);

/** Lets a bell ring through a Focus mode. */
function withTimeSensitiveNotifications(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return modConfig;
  });
}

module.exports = (config) =>
  withPlugins(config, [
    // Background playback would need lock-screen controls, which stop the athlete's music.
    ['expo-audio', { enableBackgroundPlayback: false, recordAudioAndroid: false }],
    ['expo-notifications', { sounds: SOUNDS, icon: './assets/images/mark.png' }],
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    withTimeSensitiveNotifications,
  ]);
