import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { expect, test as base } from '@playwright/test';

import { buildUpsert } from '@/domain/records/changes';
import { createSyncTransport } from '@/sync/sync-transport';

import { buildDemoRecords } from '../../mobile/dev/demo/demo-records';
import { signInToDevServer } from '../../mobile/dev/dev-account';
import { CREDENTIALS_KEY } from '../../mobile/dev/fakes/credential-store';
import { buildProfile, NOW, TODAY } from '../../mobile/testing/builders';
import { PYTHON_PATH } from '../../scripts/paths';
import { Phone } from './phone';

// The browser logs these itself when a test makes a request fail.
const EXPECTED_CONSOLE_MESSAGE = /Failed to load resource|WebSocket connection/;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** An onboarded account on the server, holding `changes`. */
export async function createAccount({ changes = [], profile = {} } = {}) {
  const account = await signInToDevServer(process.env.E2E_API_URL, createEmail());
  await account.pushChanges([buildUpsert('profile', buildProfile(profile))]);
  await account.pushChanges(changes, 2);
  return account;
}

export function createAccountWith(...sessions) {
  return createAccount({ changes: sessions.map((session) => buildUpsert('session', session)) });
}

export function createDemoAccount() {
  return createAccount({ changes: buildDemoRecords(TODAY) });
}

/** The account's records of one type, as the server has them. */
export async function pullEntities(account, type) {
  const versions = [];
  for (let page = { cursor: 0, hasMore: true }; page.hasMore;) {
    page = await createSyncTransport(account.api).pull(page.cursor);
    versions.push(...page.versions);
  }
  return versions
    .filter((version) => version.type === type && version.entity)
    .map(({ entity }) => entity);
}

/** Rows from the server's database. `text` uses `%s` placeholders. */
export function queryDatabase(text, values = []) {
  const script = `
import json, sys, psycopg, psycopg.rows
with psycopg.connect(sys.argv[1], row_factory=psycopg.rows.dict_row) as connection:
    cursor = connection.execute(sys.argv[2], json.loads(sys.argv[3]))
    print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))`;
  const args = ['-c', script, process.env.E2E_DATABASE_URL, text, JSON.stringify(values)];
  return JSON.parse(execFileSync(PYTHON_PATH, args, { encoding: 'utf8' }));
}

async function buildLocalStorage(account, apiUrl, localValues) {
  const entries = { 'dev:apiUrl': apiUrl };
  if (account) {
    // Each phone has its own auth session.
    const { credentials } = await signInToDevServer(apiUrl, account.credentials.email);
    entries[CREDENTIALS_KEY] = JSON.stringify(credentials);
    for (const [key, value] of Object.entries({ healthAccess: 'skipped', ...localValues })) {
      entries[`${credentials.userId}:${key}`] = JSON.stringify(value);
    }
  }
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

export const test = base.extend({
  /** Opens a new phone, signed in to `account` unless it is null. Its clock starts at `now`. */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (account, options = {}) => {
      const {
        path = '/',
        now = NOW,
        localValues = {},
        apiUrl = process.env.E2E_API_URL,
        ...contextOptions
      } = options;
      const localStorage = await buildLocalStorage(account, apiUrl, localValues);
      const storageState = {
        cookies: [],
        origins: [{ origin: process.env.E2E_PREVIEW_URL, localStorage }],
      };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      if (now) await context.clock.install({ time: now });
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !EXPECTED_CONSOLE_MESSAGE.test(message.text()))
          consoleProblems.push(message.text());
      });
      const phone = new Phone(page);
      await phone.open(path);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
