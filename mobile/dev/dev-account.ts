import { chunk, retry } from 'es-toolkit';

import { type ApiClient, createApiClient } from '@/api/api-client';
import type { RecordChange } from '@/domain/records/changes';
import { createSyncTransport } from '@/sync/sync-transport';
import { LIMITS } from '@/types/limits.generated';
import type { Credentials } from '@/types/records';

export interface DevAccount {
  credentials: Credentials;
  api: ApiClient;
  pushChanges(changes: RecordChange[], updatedAt?: number): Promise<void>;
}

async function readSignInCodes(apiUrl: string): Promise<Record<string, string | undefined>> {
  return (await fetch(`${apiUrl}/dev/sign-in-codes`)).json();
}

/** Signs in to the dev server from Node, with the code that its mailer kept. */
export async function signInToDevServer(apiUrl: string, email: string): Promise<DevAccount> {
  const anonymousApi = createApiClient({ baseUrl: apiUrl, fetch });
  const previousCode = (await readSignInCodes(apiUrl))[email];
  await anonymousApi.send((client) => client.POST('/auth/request-code', { body: { email } }));
  // The mailer runs after the response.
  const code = await retry(
    async () => {
      const latestCode = (await readSignInCodes(apiUrl))[email];
      if (!latestCode || latestCode === previousCode) throw new Error(`No new code for ${email}`);
      return latestCode;
    },
    { retries: 100, delay: 50 },
  );
  const credentials = await anonymousApi.send((client) =>
    client.POST('/auth/verify', { body: { email, code } }),
  );
  const api = createApiClient({ baseUrl: apiUrl, fetch, token: credentials.token });
  return {
    credentials,
    api,
    async pushChanges(changes, updatedAt = 1) {
      for (const batch of chunk(changes, LIMITS.PushRequest.writes.maxItems)) {
        await createSyncTransport(api).push(batch.map((change) => ({ ...change, updatedAt })));
      }
    },
  };
}
