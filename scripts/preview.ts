// The dev entry as a static web build, for the browser tests and benchmarks.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';
import which from 'which';

import { ROOT_DIRECTORY } from './paths';
import { runExpo } from './processes';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');
// The headless shell comes first because it starts each test with less work.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is required: add it to PATH or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
}

/** Builds first, unless `REUSE_PREVIEW` is set. */
export async function startPreview(): Promise<{ previewUrl: string; stop: () => void }> {
  if (!process.env.REUSE_PREVIEW) {
    runExpo(['export', '-p', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY, 'dev']);
  }
  const server = createServer(
    sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true, maxAge: 3_600 }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { previewUrl: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
