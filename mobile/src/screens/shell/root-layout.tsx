import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/feedback/toast-host';
import { AccountGate } from '@/screens/account/account-gate';
import { PushBanner } from '@/screens/gym/push-banner';
import { OnboardingGate } from '@/screens/onboarding/onboarding-gate';
import { PrivacyLinkSheet } from '@/screens/shortcuts/privacy-link-sheet';
import { ShortcutListener } from '@/screens/shortcuts/shortcut-listener';

import { SheetStack } from './sheet-stack';

/** The gates hold back the navigator, so a deep link waits until sign-in and onboarding end. */
export function RootLayout(): ReactElement {
  return (
    <>
      <StatusBar style="dark" />
      <AccountGate>
        <OnboardingGate>
          <SheetStack />
          <ShortcutListener />
          <PushBanner />
        </OnboardingGate>
      </AccountGate>
      <ToastHost />
      <PrivacyLinkSheet />
    </>
  );
}
