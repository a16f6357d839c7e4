import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/types/api.generated';
import type { Schemas } from '@/types/records';

import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  token?: string;
  onUnauthorized?: (error: ApiError) => void;
}

interface FetchResult<Data> {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
}

export interface ApiClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  send<Data>(request: (client: Client<paths>) => Promise<FetchResult<Data>>): Promise<Data>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, fetch, token, onUnauthorized } = options;
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
  return {
    async send<Data>(request: (client: Client<paths>) => Promise<FetchResult<Data>>) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      const client = createClient<paths>({ baseUrl, fetch, headers, signal: controller.signal });
      const { data, error, response } = await request(client)
        .catch((cause: Error) => {
          const code = controller.signal.aborted ? 'timeout' : 'network';
          throw new ApiError(null, { code, message: cause.message });
        })
        .finally(() => clearTimeout(timeout));
      if (response.ok) return data as Data;

      const apiError = new ApiError(response.status, error ?? {});
      if (response.status === 401) onUnauthorized?.(apiError);
      throw apiError;
    },
  };
}
