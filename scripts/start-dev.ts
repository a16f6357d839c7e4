// Starts the server and Metro with their dev entries, and seeds the demo account once.
import { type ChildProcess, spawn } from 'node:child_process';

import getPort from 'get-port';

import { DEMO_EMAIL } from '../mobile/dev/demo/demo-account';
import { seedDemoAccount } from '../mobile/dev/demo/seed-demo-account';
import { MOBILE_DIRECTORY } from './paths';
import {
  EXPO_ENVIRONMENT,
  EXPO_PATH,
  spawnPython,
  stopProcess,
  waitUntilResponding,
} from './processes';

const SERVER_PORT = 8000;
const METRO_PORT = 8081;
const children: ChildProcess[] = [];

async function stopAll(exitCode: number): Promise<never> {
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

function supervise(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
}

async function startDev(): Promise<void> {
  for (const port of [SERVER_PORT, METRO_PORT]) {
    if ((await getPort({ port })) !== port) throw new Error(`Port ${port} is already in use.`);
  }
  const apiUrl = `http://127.0.0.1:${SERVER_PORT}`;
  // All interfaces, so a phone on the same network reaches it as it reaches Metro.
  const server = supervise(
    spawnPython(['-m', 'dev', '--host', '0.0.0.0', '--port', String(SERVER_PORT)]),
  );
  server.stdout!.resume();
  await waitUntilResponding(`${apiUrl}/health`, server);
  await seedDemoAccount(apiUrl);
  server.stdout!.pipe(process.stdout);

  const previewUrl = `http://localhost:${METRO_PORT}`;
  const metro = supervise(
    spawn(EXPO_PATH, ['start', '--port', String(METRO_PORT), 'dev'], {
      cwd: MOBILE_DIRECTORY,
      env: EXPO_ENVIRONMENT,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
  await waitUntilResponding(`${previewUrl}/status`, metro);
  console.log(`\nPreview: ${previewUrl}`);
  console.log(`Test login: ${DEMO_EMAIL}. Its code appears here and beside the preview.\n`);
}

process.on('SIGINT', () => stopAll(0)).on('SIGTERM', () => stopAll(0));
startDev().catch((error: Error) => {
  console.error(error.message);
  return stopAll(1);
});
