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
  onCodeSent: () => void;
  onBack: () => void;
}

export function EmailStep({
  email,
  isSessionExpired,
  onChangeEmail,
  onCodeSent,
  onBack,
}: EmailStepProps): ReactElement {
  const { requestCode, isBusy, error, setError } = useSignIn();

  async function sendCode(): Promise<void> {
    const { data: address } = emailSchema.safeParse(email.trim());
    if (!address) setError(INVALID_EMAIL_MESSAGE);
    else if (await requestCode(address)) onCodeSent();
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
    </StandaloneSheet>
  );
}
