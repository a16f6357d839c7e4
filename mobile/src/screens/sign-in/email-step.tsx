import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { TextField } from '@/components/controls/text-field';
import { Notice } from '@/components/feedback/notice';
import { PageTitle } from '@/components/text/page-title';
import { StandaloneSheet } from '@/screens/shell/standalone-sheet';
import { LIMITS } from '@/types/limits.generated';

import { INVALID_EMAIL_MESSAGE, useSignIn } from './use-sign-in';

const emailSchema = z
  .email({ pattern: z.regexes.unicodeEmail })
  .max(LIMITS.CodeRequest.email.maxLength);

interface EmailStepProps {
  email: string;
  isSessionExpired: boolean;
  onChangeEmail: (email: string) => void;
  onContinue: () => void;
  onBack: () => void;
}

export function EmailStep({
  email,
  isSessionExpired,
  onChangeEmail,
  onContinue,
  onBack,
}: EmailStepProps): ReactElement {
  const { requestCode, isBusy, error, setError } = useSignIn();

  function validateEmail(): boolean {
    const { success } = emailSchema.safeParse(email.trim());
    if (!success) setError(INVALID_EMAIL_MESSAGE);
    return success;
  }

  async function sendCode(): Promise<void> {
    if (validateEmail() && (await requestCode(email.trim()))) onContinue();
  }

  // The system can close the app while the athlete reads the email, and requests are rate limited.
  function skipRequest(): void {
    if (validateEmail()) onContinue();
  }

  return (
    <StandaloneSheet
      title="Sign in"
      onDismiss={onBack}
      footer={<Button label="Send code" isBusy={isBusy} onPress={sendCode} />}
    >
      {isSessionExpired ? (
        <Notice
          title="You were signed out"
          message="Your log and any unsynced changes are still on this phone. Sign in to carry on."
        />
      ) : null}
      <PageTitle
        title="What's your email?"
        subtitle="We send a 6-digit code. A new address starts a new account."
      />
      <TextField
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        value={email}
        error={error}
        onChangeText={(text) => {
          setError(null);
          onChangeEmail(text);
        }}
        onSubmitEditing={sendCode}
      />
      <Button
        label="I already have a code"
        variant="link"
        isDisabled={isBusy}
        onPress={skipRequest}
      />
    </StandaloneSheet>
  );
}
