import { type ReactElement, useState } from 'react';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { WelcomeStep } from './welcome-step';

/** `expiredEmail` is the account whose token the server just refused. */
export function SignInFlow({ expiredEmail }: { expiredEmail?: string }): ReactElement {
  const [step, setStep] = useState<'welcome' | 'email' | 'code'>(
    expiredEmail ? 'email' : 'welcome',
  );
  const [email, setEmail] = useState(expiredEmail ?? '');
  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={() => setStep('email')} />;
    case 'email':
      return (
        <EmailStep
          email={email}
          isSessionExpired={expiredEmail !== undefined}
          onChangeEmail={setEmail}
          onContinue={() => setStep('code')}
          onBack={() => setStep('welcome')}
        />
      );
    case 'code':
      return <CodeStep email={email.trim()} onBack={() => setStep('email')} />;
  }
}
