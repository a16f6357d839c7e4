// App Intents for iOS, and static shortcuts with the start-exercise capability for Android.
const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require('expo/config-plugins');

const SHORTCUTS = require('../modules/shortcuts.json');

const INTENTS_DIRECTORY = path.join(__dirname, '../modules/app-intents');
const SHORTCUTS_METADATA_NAME = 'android.app.shortcuts';

function withAppIntents(config) {
  const plugins = fs.readdirSync(INTENTS_DIRECTORY).map((fileName) => {
    const contents = fs.readFileSync(path.join(INTENTS_DIRECTORY, fileName), 'utf8');
    const props = { filePath: fileName, contents, overwrite: true };
    return [IOSConfig.XcodeProjectFile.withBuildSourceFile, props];
  });
  return withPlugins(config, plugins);
}

function buildShortcutsXml(packageName) {
  const viewIntent = {
    'android:action': 'android.intent.action.VIEW',
    'android:targetPackage': packageName,
    'android:targetClass': `${packageName}.MainActivity`,
  };
  const capability = {
    $: { 'android:name': 'actions.intent.START_EXERCISE' },
    intent: {
      $: viewIntent,
      // src/domain/shortcuts/links.ts maps the spoken name to a logger.
      'url-template': { $: { 'android:value': 'roundbook://start-exercise{?name}' } },
      parameter: { $: { 'android:name': 'exercise.name', 'android:key': 'name' } },
    },
  };
  const shortcut = SHORTCUTS.map(({ id, link }) => ({
    $: {
      'android:shortcutId': id,
      'android:icon': '@mipmap/ic_launcher',
      'android:shortcutShortLabel': `@string/shortcut_${id}`,
    },
    intent: { $: { ...viewIntent, 'android:data': link } },
  }));
  const namespaces = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
  return { shortcuts: { $: namespaces, shortcut, capability } };
}

function withShortcutsResource(config) {
  async function writeResource(modConfig) {
    const { platformProjectRoot } = modConfig.modRequest;
    await XML.writeXMLAsync({
      path: path.join(platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml'),
      xml: buildShortcutsXml(modConfig.android.package),
    });
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeResource]);
}

function withShortcutLabels(config) {
  return withStringsXml(config, (modConfig) => {
    const items = SHORTCUTS.map(({ id, label }) =>
      AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${id}`, value: label }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

function withShortcutsMetadata(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherEntries = (activity['meta-data'] ?? []).filter(
      (entry) => entry.$['android:name'] !== SHORTCUTS_METADATA_NAME,
    );
    activity['meta-data'] = [
      ...otherEntries,
      { $: { 'android:name': SHORTCUTS_METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });
}

module.exports = (config) =>
  withPlugins(config, [
    withAppIntents,
    withShortcutsResource,
    withShortcutLabels,
    withShortcutsMetadata,
  ]);
