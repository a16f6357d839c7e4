import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { MOBILE_DIRECTORY } from '../paths';
import {
  assertFileContains,
  assertFileExists,
  listCaptures,
  readProjectFile,
  SHORTCUT_LINKS,
  SOUND_FILE_NAMES,
} from './project-files';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES_PATH = 'android/app/src/main/res';
const PERMISSIONS = [
  'health.READ_SLEEP',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_HEART_RATE',
  'health.READ_EXERCISE',
  'health.READ_DISTANCE',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_HEALTH_DATA_HISTORY',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
];

export function defineAndroidChecks(): void {
  test('Android: the manifest declares the health and timer permissions', () => {
    const elements = PERMISSIONS.map(
      (name) => `<uses-permission android:name="android.permission.${name}"/>`,
    );
    assertFileContains(MANIFEST_PATH, elements);
  });

  test('Android: the minimum SDK version suits Health Connect', () => {
    assertFileContains('android/gradle.properties', ['android.minSdkVersion=26']);
  });

  test("Android: Health Connect's privacy intents reach the activity that opens the policy", () => {
    const manifest = readProjectFile(MANIFEST_PATH);
    const patterns = [
      /<activity android:name="([^"]+)"[^>]*>\s*<intent-filter>\s*<action [^>]+RATIONALE"/g,
      /android:targetActivity="([^"]+)"/g,
    ];
    for (const pattern of patterns) {
      assert.deepEqual(listCaptures(manifest, pattern), [
        'app.roundbook.health.PrivacyLinkActivity',
      ]);
    }
    assertFileContains('android/app/src/main/java/app/roundbook/health/PrivacyLinkActivity.kt', [
      'package app.roundbook.health',
      '"roundbook://privacy"',
    ]);
  });

  test('Android: each shortcut has a link and a label', () => {
    assertFileContains(MANIFEST_PATH, [
      'android:scheme="roundbook"',
      'android:name="android.app.shortcuts" android:resource="@xml/shortcuts"',
    ]);
    const shortcuts = readProjectFile(`${RESOURCES_PATH}/xml/shortcuts.xml`);
    assert.deepEqual(listCaptures(shortcuts, /android:data="(.+?)"/g), SHORTCUT_LINKS);
    const labels = listCaptures(shortcuts, /@string\/(\w+)/g).map((name) => `name="${name}"`);
    assertFileContains(`${RESOURCES_PATH}/values/strings.xml`, labels);
  });

  test('Android: the start-exercise capability passes the spoken name', () => {
    assertFileContains(`${RESOURCES_PATH}/xml/shortcuts.xml`, [
      '<capability android:name="actions.intent.START_EXERCISE">',
      'android:value="roundbook://start-exercise{?name}"',
      'android:name="exercise.name" android:key="name"',
    ]);
  });

  test('Android: the app bundles the bells', () => {
    for (const fileName of SOUND_FILE_NAMES) assertFileExists(`${RESOURCES_PATH}/raw/${fileName}`);
  });

  test('Android: autolinking leaves out the watch library', () => {
    const args = ['react-native-config', '--platform', 'android', '--json'];
    const output = execFileSync('npx', ['--no', 'expo-modules-autolinking', ...args], {
      cwd: MOBILE_DIRECTORY,
      encoding: 'utf8',
    });
    const linkedPackages = Object.keys(JSON.parse(output).dependencies);
    assert.ok(linkedPackages.includes('react-native-health-connect'));
    assert.ok(!linkedPackages.includes('react-native-watch-connectivity'));
  });
}
