import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import SHORTCUTS from '../../mobile/modules/shortcuts.json';
import { ROOT_DIRECTORY } from '../paths';

export const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native-projects');
export const SHORTCUT_LINKS = SHORTCUTS.map(({ link }) => link);
export const SOUND_FILE_NAMES = ['round_start.wav', 'round_warning.wav', 'round_end.wav'];

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

export function assertFileExists(relativePath: string): void {
  assert.ok(existsSync(path.join(PROJECT_DIRECTORY, relativePath)), `${relativePath} is missing`);
}

export function assertFileContains(relativePath: string, expectedTexts: string[]): void {
  const content = readProjectFile(relativePath);
  const missingTexts = expectedTexts.filter((text) => !content.includes(text));
  assert.deepEqual(missingTexts, [], `${relativePath} lacks: ${missingTexts.join(', ')}`);
}

/** The first group of each match of `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
