// Exports the production entry for both platforms, and checks what each bundle contains.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';
import { runExpo } from './processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE = /\/mobile\/(dev|testing|bench)\/|\/sql\.js\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMaps = readdirSync(directory).filter((name) => name.endsWith('.map'));
  return sourceMaps.flatMap(
    (name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
  );
}

// The Hermes compiler ships only for x64 on Linux.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
runExpo(
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['-p', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
  ],
  { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  assert(
    sources.some((source) => source.endsWith('/mobile/src/app/index.tsx')),
    `${platform} bundle has no routes`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE.test(source)),
    [],
    `${platform} bundle contains dev sources`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
