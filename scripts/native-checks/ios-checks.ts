import assert from 'node:assert/strict';
import { test } from 'node:test';

import plist from '@expo/plist';

import {
  assertFileContains,
  assertFileExists,
  listCaptures,
  readProjectFile,
  SHORTCUT_LINKS,
  SOUND_FILE_NAMES,
} from './project-files';

const XCODE_PROJECT_PATH = 'ios/Roundbook.xcodeproj/project.pbxproj';
const HEALTH_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];

function readPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readProjectFile(relativePath));
}

function assertUsageDescriptions(relativePath: string, keys: string[]): void {
  const info = readPlist(relativePath);
  for (const key of keys) assert.ok(info[key], `${relativePath} lacks ${key}`);
}

export function defineIosChecks(): void {
  test('iOS: the watch target is embedded, and names the app as its companion', () => {
    assertFileContains(XCODE_PROJECT_PATH, [
      'RoundbookWatch.app in Embed Watch Content',
      'SDKROOT = watchos;',
      'PRODUCT_BUNDLE_IDENTIFIER = app.roundbook.watchkitapp;',
      'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.roundbook;',
      'HealthKit.framework in Frameworks',
      'WatchConnectivity.framework in Frameworks',
    ]);
  });

  test('iOS: the watch and the app have the same version and build number', () => {
    const project = readProjectFile(XCODE_PROJECT_PATH);
    const info = readPlist('ios/Roundbook/Info.plist');
    const versions = new Set(listCaptures(project, /MARKETING_VERSION = (.+);/g));
    const buildNumbers = new Set(listCaptures(project, /CURRENT_PROJECT_VERSION = (.+);/g));
    assert.deepEqual([...versions], [info.CFBundleShortVersionString]);
    assert.deepEqual([...buildNumbers], [info.CFBundleVersion]);
  });

  test('iOS: the watch may run a HealthKit workout in the background', () => {
    const entitlements = readPlist('ios/.targets/RoundbookWatch/generated.entitlements');
    assert.equal(entitlements['com.apple.developer.healthkit'], true);
    assertUsageDescriptions('targets/watch/Info.plist', HEALTH_USAGE_KEYS);
    const { WKBackgroundModes } = readPlist('targets/watch/Info.plist');
    assert.deepEqual(WKBackgroundModes, ['workout-processing']);
  });

  // As a framework, the WatchConnectivity pod would shadow the system framework of the same name.
  test('iOS: pods are static libraries', () => {
    const properties = JSON.parse(readProjectFile('ios/Podfile.properties.json'));
    assert.equal(properties['ios.useFrameworks'], undefined);
  });

  test('iOS: the watch bundles its icon and fonts', () => {
    assertFileExists('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json');
    const fontFileNames = readPlist('targets/watch/Info.plist').UIAppFonts as string[];
    for (const fileName of fontFileNames) assertFileExists(`targets/watch/${fileName}`);
  });

  test('iOS: the app has its entitlements and usage descriptions', () => {
    const entitlements = readPlist('ios/Roundbook/Roundbook.entitlements');
    assert.equal(entitlements['com.apple.developer.healthkit'], true);
    assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
    const keys = [...HEALTH_USAGE_KEYS, 'NSMicrophoneUsageDescription'];
    assertUsageDescriptions('ios/Roundbook/Info.plist', keys);
  });

  test('iOS: the app bundles the bells and has no background audio', () => {
    const resources = SOUND_FILE_NAMES.map((fileName) => `${fileName} in Resources`);
    assertFileContains(XCODE_PROJECT_PATH, resources);
    const modes = (readPlist('ios/Roundbook/Info.plist').UIBackgroundModes ?? []) as string[];
    assert.ok(!modes.includes('audio'), 'UIBackgroundModes contains audio');
  });

  test('iOS: the app target compiles an intent with a phrase for each shortcut', () => {
    assertFileContains('ios/Roundbook/Info.plist', ['<string>roundbook</string>']);
    assertFileContains(XCODE_PROJECT_PATH, [
      'LinkIntents.swift in Sources',
      'RoundbookShortcuts.swift in Sources',
    ]);
    const intents = readProjectFile('ios/Roundbook/LinkIntents.swift');
    const provider = readProjectFile('ios/Roundbook/RoundbookShortcuts.swift');
    const links = listCaptures(intents, /storePendingLink\("(.+)"\)/g);
    assert.deepEqual(new Set(links), new Set(SHORTCUT_LINKS));
    assert.deepEqual(
      listCaptures(provider, /intent: (\w+)\(\)/g),
      listCaptures(intents, /struct (\w+): AppIntent/g),
    );
  });
}
