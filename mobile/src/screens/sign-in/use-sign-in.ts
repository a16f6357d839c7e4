import { useRef, useState } from 'react';

import { useAccountManager } from '@/account/account-manager-context';
import { createApiClient } from '@/api/api-client';
import { getErrorCode } from '@/api/api-error';
import { describeApiError } from '@/api/describe-error';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

const ERROR_MESSAGES: Record<string, string | undefined> = {
  validation_failed: INVALID_EMAIL_MESSAGE,
  code_incorrect: "That code isn't right. Check the email and try again.",
  code_expired: 'That code has expired. Send a new one.',
};

/** Each request resolves to whether it succeeded, and otherwise sets `error`. */
interface SignIn {
  requestCode(email: string): Promise<boolean>;
  verifyCode(email: string, code: string): Promise<boolean>;
  isBusy: boolean;
  error: string | null;
  setError(error: string | null): void;
}

export function useSignIn(): SignIn {
  const manager = useAccountManager();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // Autofill and a tap can both submit before the next render.
  const isRequestActive = useRef(false);
  const api = createApiClient({ baseUrl: manager.services.apiUrl, fetch: manager.services.fetch });

  async function runRequest(request: () => Promise<unknown>): Promise<boolean> {
    if (isRequestActive.current) return false;
    isRequestActive.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await request();
      return true;
    } catch (cause) {
      setError(ERROR_MESSAGES[getErrorCode(cause)] ?? describeApiError(cause));
      return false;
    } finally {
      isRequestActive.current = false;
      setIsBusy(false);
    }
  }

  return {
    requestCode: (email) =>
      runRequest(() =>
        api.send((client) => client.POST('/auth/request-code', { body: { email } })),
      ),
    verifyCode: (email, code) =>
      runRequest(async () => {
        const body = { email, code };
        await manager.signIn(await api.send((client) => client.POST('/auth/verify', { body })));
      }),
    isBusy,
    error,
    setError,
  };
}
