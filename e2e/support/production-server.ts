import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';

import { spawnPython, stopProcess, waitUntilResponding } from '../../scripts/processes';

/** The production entry on the test database, sending its mail to a local SMTP receiver. */
export async function startProductionServer(environment = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      messages.push(await text(stream));
      acknowledge();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = spawnPython(
    ['-m', 'uvicorn', 'roundbook.main:app', '--port', String(port), '--log-level', 'warning'],
    {
      DATABASE_URL: process.env.E2E_DATABASE_URL,
      SECRET_KEY: randomBytes(32).toString('hex'),
      CORS_ORIGINS: JSON.stringify([process.env.E2E_PREVIEW_URL]),
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpServer.server.address().port),
      SMTP_SECURITY: 'none',
      SMTP_SENDER: 'Roundbook <codes@example.com>',
      ...environment,
    },
  );
  await waitUntilResponding(`${apiUrl}/health`, server);
  return {
    apiUrl,
    messages,
    async stop() {
      await stopProcess(server);
      smtpServer.close();
    },
  };
}
