import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { AccountManager } from '@/account/account-manager';
import { AccountManagerContext } from '@/account/account-manager-context';
import { ToastProvider } from '@/components/feedback/toast-context';
import { ServicesContext } from '@/services/services-context';

interface AppProvidersProps {
  accountManager: AccountManager;
  children: ReactNode;
}

export function AppProviders({ accountManager, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={accountManager.services}>
          <AccountManagerContext value={accountManager}>
            <ToastProvider>{children}</ToastProvider>
          </AccountManagerContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
