import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/controls/field-error';
import { useShowToast } from '@/components/feedback/toast-context';
import { PageTitle } from '@/components/text/page-title';
import { StandaloneSheet } from '@/screens/shell/standalone-sheet';

import { CODE_LENGTH, CodeInput } from './code-input';
import { useSignIn } from './use-sign-in';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { requestCode, verifyCode, isBusy, error, setError } = useSignIn();
  const showToast = useShowToast();
  const [code, setCode] = useState('');

  function handleChange(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void verifyCode(email, nextCode);
  }

  async function resendCode(): Promise<void> {
    if (!(await requestCode(email))) return;
    setCode('');
    showToast({ message: 'New code sent' });
  }

  return (
    <StandaloneSheet
      title="Sign in"
      onDismiss={onBack}
      footer={
        <Button
          label="Sign in"
          isBusy={isBusy}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode(email, code)}
        />
      }
    >
      <PageTitle
        title="Enter the code"
        subtitle={`Sent to ${email}. It works for 10 minutes, and may be in your spam folder.`}
      />
      <CodeInput code={code} hasError={error !== null} onChange={handleChange} />
      <FieldError message={error} />
      <Button label="Send a new code" variant="link" isDisabled={isBusy} onPress={resendCode} />
    </StandaloneSheet>
  );
}
