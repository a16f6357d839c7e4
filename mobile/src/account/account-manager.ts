import type { Services } from '@/services/services';
import type { Credentials } from '@/types/records';

import { type Account, openAccount } from './account';
import { startAccountTasks } from './account-tasks';

export type AccountState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'signedIn'; account: Account };

/** Opens and closes the signed-in account. The screens and the background task share one. */
export class AccountManager {
  private state: AccountState = { status: 'loading' };
  private readonly listeners = new Set<() => void>();
  private restoration?: Promise<void>;
  private stopTasks?: () => void;

  constructor(readonly services: Services) {}

  getState = (): AccountState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored account once. After a failure, the next call tries again. */
  restore(): Promise<void> {
    this.restoration ??= this.openStoredAccount().catch(() => {
      this.restoration = undefined;
      this.setState({ status: 'failed' });
    });
    return this.restoration;
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.services.credentialStore.write(credentials);
    await this.open(credentials);
  }

  /** Keeps the account's data and queue on the phone for its next sign-in. */
  async signOut(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { api } = this.state.account;
    await this.close({ status: 'signedOut' });
    // Signing out must work offline, where the token cannot be revoked.
    api.send((client) => client.POST('/auth/sign-out')).catch(() => undefined);
  }

  private async openStoredAccount(): Promise<void> {
    const credentials = await this.services.credentialStore.read();
    if (credentials) await this.open(credentials);
    else this.setState({ status: 'signedOut' });
  }

  private async open(credentials: Credentials): Promise<void> {
    const account = await openAccount(this.services, credentials, () => {
      // A late response for an account that is already closed changes nothing.
      if (this.state.status !== 'signedIn' || this.state.account !== account) return;
      void this.close({ status: 'signedOut', expiredEmail: credentials.email });
    });
    this.setState({ status: 'signedIn', account });
    this.stopTasks = startAccountTasks(account);
  }

  private async close(nextState: AccountState): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { account } = this.state;
    this.stopTasks?.();
    this.setState(nextState);
    await Promise.all([this.services.credentialStore.clear(), account.close()]);
  }

  private setState(state: AccountState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
