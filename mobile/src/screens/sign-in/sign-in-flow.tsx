import type { ReactElement } from 'react';

export function SignInFlow(_props: { expiredEmail?: string }): ReactElement | null {
  return null;
}
