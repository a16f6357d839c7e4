import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

import { MOBILE_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 200;

export const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
// Expo's online checks are optional, and fail without a network.
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(args: string[], environment: Record<string, string> = {}): void {
  execFileSync(EXPO_PATH, args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function spawnPython(
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are not installed. Run the README's pip command.");
  }
  return spawn(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function waitUntilResponding(url: string, child: ChildProcess): Promise<void> {
  while (isRunning(child)) {
    if ((await fetch(url).catch(() => null))?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The process for ${url} exited with code ${child.exitCode}`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}

/** The server's dev entry on a free port, with a database that is dropped by `stop`. */
export async function startTemporaryServer(): Promise<{
  apiUrl: string;
  databaseUrl: string;
  stop: () => Promise<void>;
}> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = spawnPython(['-m', 'dev', '--port', String(port), '--temporary-database']);
  const [[firstLine]] = await Promise.all([
    once(createInterface(server.stdout!), 'line'),
    waitUntilResponding(`${apiUrl}/health`, server),
  ]);
  return {
    apiUrl,
    databaseUrl: firstLine.replace('DATABASE_URL=', ''),
    stop: () => stopProcess(server),
  };
}
