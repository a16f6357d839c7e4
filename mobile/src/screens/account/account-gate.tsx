import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Provider } from 'react-redux';

import { useAccountManager, useAccountState } from '@/account/account-manager-context';
import { Housing } from '@/components/hardware/housing';
import { ErrorScreen } from '@/screens/shell/error-screen';
import { SignInFlow } from '@/screens/sign-in/sign-in-flow';

import { AccountDeletedScreen } from './account-deleted-screen';
import { DeletedCopyPrompt } from './deleted-copy-prompt';

/** Renders `children` with the signed-in account's store, and otherwise the way to sign in. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement {
  const manager = useAccountManager();
  const state = useAccountState();
  useEffect(() => void manager.restore(), [manager]);

  switch (state.status) {
    case 'loading':
      return <Housing />;
    case 'failed':
      return (
        <ErrorScreen
          title="Couldn't open your log"
          message="Nothing was deleted. Check that the phone has free space, then try again."
          retry={() => manager.restore()}
        />
      );
    case 'signedOut':
      return (
        <>
          <SignInFlow expiredEmail={state.expiredEmail} />
          <DeletedCopyPrompt identity={state.deletedCopy} />
        </>
      );
    case 'deleted':
      return <AccountDeletedScreen erasure={state.erasure} />;
    case 'signedIn':
      return (
        <Provider key={state.account.credentials.userId} store={state.account.store}>
          {children}
          <DeletedCopyPrompt identity={state.deletedCopy} />
        </Provider>
      );
  }
}
