// Generates both native projects from a copy of mobile/ and checks them. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { defineAndroidChecks } from './native-checks/android-checks';
import { defineIosChecks } from './native-checks/ios-checks';
import { PROJECT_DIRECTORY } from './native-checks/project-files';
import { defineSwiftChecks } from './native-checks/swift-checks';
import { MOBILE_DIRECTORY } from './paths';
import { EXPO_ENVIRONMENT, EXPO_PATH } from './processes';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];

/** The copy keeps the checkout clean, and leaves a developer's ios/ and android/ alone. */
function generateProjects(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const name of PREBUILD_INPUTS) {
    const sourcePath = path.join(MOBILE_DIRECTORY, name);
    cpSync(sourcePath, path.join(PROJECT_DIRECTORY, name), { recursive: true });
  }
  const unhoistedPackages = path.join(MOBILE_DIRECTORY, 'node_modules');
  if (existsSync(unhoistedPackages)) {
    symlinkSync(unhoistedPackages, path.join(PROJECT_DIRECTORY, 'node_modules'));
  }
  execFileSync(EXPO_PATH, ['prebuild', '--no-install'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, APP_ID: 'app.roundbook', APPLE_TEAM_ID: 'ABCDE12345' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

generateProjects();
defineIosChecks();
defineAndroidChecks();
defineSwiftChecks();
