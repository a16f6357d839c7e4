import { createContext, use, useSyncExternalStore } from 'react';

import type { Credentials } from '@/types/records';

import type { AccountManager } from './account-manager';
import type { AccountState } from './account-state';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export function useAccountManager(): AccountManager {
  const manager = use(AccountManagerContext);
  if (!manager) throw new Error('useAccountManager requires an AccountManagerContext provider');
  return manager;
}

export function useAccountState(): AccountState {
  const manager = useAccountManager();
  return useSyncExternalStore(manager.subscribe, manager.getState);
}

/** undefined only in the render in which the account closes. */
export function useCredentials(): Credentials | undefined {
  const state = useAccountState();
  return state.status === 'signedIn' ? state.account.credentials : undefined;
}
