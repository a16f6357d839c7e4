// Routes Health Connect's privacy policy link to the policy. The plugin of
// react-native-health-connect does nothing but route it to the main activity.
const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const ACTIVITY_NAME = 'app.roundbook.health.PrivacyLinkActivity';
const SOURCE_PATH = path.join(__dirname, '../modules/health-connect/PrivacyLinkActivity.kt');

function buildNamedElement(name) {
  return [{ $: { 'android:name': name } }];
}

/** Up to Android 13. */
const ACTIVITY = {
  $: {
    'android:name': ACTIVITY_NAME,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    { action: buildNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') },
  ],
};

/** From Android 14. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: buildNamedElement('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: buildNamedElement('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

function replaceElement(elements = [], element) {
  const name = element.$['android:name'];
  return [...elements.filter(({ $ }) => $['android:name'] !== name), element];
}

function declareActivity(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.activity = replaceElement(application.activity, ACTIVITY);
  application['activity-alias'] = replaceElement(application['activity-alias'], ACTIVITY_ALIAS);
  return config;
}

async function copyActivitySource(config) {
  const sourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/java');
  await fs.cp(SOURCE_PATH, `${path.join(sourceDirectory, ...ACTIVITY_NAME.split('.'))}.kt`);
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [withAndroidManifest, declareActivity],
    [withDangerousMod, ['android', copyActivitySource]],
  ]);
