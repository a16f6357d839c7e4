import { createContext, use, useSyncExternalStore } from 'react';

import type { AccountManager, AccountState } from './account-manager';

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
