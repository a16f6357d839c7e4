import type { ApiError } from '@/api/api-error';
import { SerialQueue } from '@/domain/concurrency/serial-queue';
import type { Services } from '@/services/services';
import type { Credentials } from '@/types/records';

import { type Account, openAccount } from './account';
import type { AccountState } from './account-state';
import { startAccountTasks } from './account-tasks';
import { requestDeletion, startDeletionRequestExpiry } from './deletion/deletion-request';
import { eraseAccountData } from './deletion/erase-account-data';
import { type AccountIdentity, LocalAccounts } from './local-accounts';

/** Opens, closes and deletes the signed-in account. The screens and the background task share one. */
export class AccountManager {
  private state: AccountState = { status: 'loading' };
  private readonly listeners = new Set<() => void>();
  private readonly localAccounts: LocalAccounts;
  /** One at a time, so a late 401 cannot interleave with a sign-in. */
  private readonly transitions = new SerialQueue();
  private restoration?: Promise<void>;
  private stopFunctions: (() => void)[] = [];

  constructor(readonly services: Services) {
    this.localAccounts = new LocalAccounts(services.keyValueBackend, services.clock);
  }

  getState = (): AccountState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored account once. After a failure, the next call tries again. */
  restore(): Promise<void> {
    this.restoration ??= this.transitions
      .run(() => this.openStoredAccount())
      .catch(() => {
        this.restoration = undefined;
        this.setState({ status: 'failed' });
      });
    return this.restoration;
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.transitions.run(async () => {
      const deletedCopy = await this.settleReplacedAccounts(credentials);
      await this.localAccounts.setStatus(credentials, 'active');
      await this.services.credentialStore.write(credentials);
      await this.open(credentials, deletedCopy);
    });
  }

  /** Keeps the account's data and queue on the phone for its next sign-in. */
  signOut(): Promise<void> {
    return this.transitions.run(async () => {
      const account = this.getOpenAccount();
      if (!account) return;
      await this.close(account, { status: 'signedOut' });
      // Signing out must work offline, where the token cannot be revoked.
      account.api.send((client) => client.POST('/auth/sign-out')).catch(() => undefined);
    });
  }

  /** Rejects, with nothing deleted on the phone, unless the server confirms. */
  async deleteAccount(): Promise<void> {
    const account = this.getOpenAccount();
    if (!account) return;
    await requestDeletion(account, this.localAccounts);
    await this.transitions.run(() => this.handleAccountDeleted(account.credentials));
  }

  /** Runs the erasure of the `deleted` state again after a failure. */
  retryErasure(): Promise<void> {
    return this.transitions.run(async () => {
      if (this.state.status === 'deleted') await this.eraseWithProgress(this.state.identity);
    });
  }

  /** Leaves the `deleted` state for sign-in. */
  acknowledgeDeletion(): void {
    if (this.state.status === 'deleted') this.setState({ status: 'signedOut' });
  }

  listDeletedCopies(): Promise<AccountIdentity[]> {
    return this.localAccounts.findAll(({ status }) => status === 'deletedElsewhere');
  }

  /** Resolves to whether all of it was erased. The next launch finishes the rest. */
  eraseDeletedCopy(identity: AccountIdentity): Promise<boolean> {
    return this.transitions.run(() => this.erase(identity));
  }

  private async openStoredAccount(): Promise<void> {
    const credentials = await this.services.credentialStore.read();
    const entry = credentials && (await this.localAccounts.findById(credentials.userId));
    const unfinished = await this.localAccounts.findAll(({ status }) => status === 'erasing');

    if (credentials && entry?.status !== 'erasing' && entry?.status !== 'deletedElsewhere') {
      for (const identity of unfinished) await this.erase(identity);
      if (!entry) await this.localAccounts.setStatus(credentials, 'active');
      await this.open(credentials);
    } else if (unfinished.length > 0) {
      for (const identity of unfinished) await this.eraseWithProgress(identity);
    } else {
      if (credentials) await this.services.credentialStore.clear();
      this.setState({ status: 'signedOut', deletedCopy: (await this.listDeletedCopies()).at(0) });
    }
  }

  /**
   * An email address gets a new user id only after a deletion, which is how a phone that was
   * signed out learns of one. Resolves to the copy that the athlete has not been told about.
   */
  private async settleReplacedAccounts({
    userId,
    email,
  }: Credentials): Promise<AccountIdentity | undefined> {
    const replaced = await this.localAccounts.findAll(
      (entry) => entry.email === email && entry.userId !== userId,
    );
    for (const entry of replaced) {
      if (entry.status === 'active') await this.localAccounts.setStatus(entry, 'deletedElsewhere');
      else if (entry.status !== 'deletedElsewhere') await this.erase(entry);
    }
    return replaced.find(({ status }) => status === 'active');
  }

  private async open(credentials: Credentials, deletedCopy?: AccountIdentity): Promise<void> {
    const account = await openAccount(this.services, credentials, (error) => {
      // After a storage failure, the next request's 401 repeats the transition.
      this.transitions.run(() => this.handleUnauthorized(account, error)).catch(() => undefined);
    });
    this.setState({ status: 'signedIn', account, deletedCopy });
    this.stopFunctions = [
      startAccountTasks(account),
      startDeletionRequestExpiry(account, this.localAccounts),
    ];
  }

  private async close(account: Account, nextState: AccountState): Promise<void> {
    await Promise.all([this.stop(account, nextState), this.services.credentialStore.clear()]);
  }

  private stop(account: Account, nextState: AccountState): Promise<void> {
    this.stopFunctions.splice(0).forEach((stopTask) => stopTask());
    this.setState(nextState);
    return account.close();
  }

  private async handleUnauthorized(account: Account, error: ApiError): Promise<void> {
    const { credentials } = account;
    if (error.code === 'account_deleted') return this.handleAccountDeleted(credentials);
    // A late response for an account that is already closed changes nothing.
    if (this.getOpenAccount() !== account) return;
    await this.close(account, { status: 'signedOut', expiredEmail: credentials.email });
    // Any other 401 means that the account exists, so a deletion request has failed.
    await this.localAccounts.setStatus(credentials, 'active');
  }

  /** Idempotent, because every request in flight reports the same deletion. */
  private async handleAccountDeleted({ userId, email }: AccountIdentity): Promise<void> {
    const identity = { userId, email };
    const status = (await this.localAccounts.findById(userId))?.status;
    const account = this.getOpenAccount();
    const isAnotherAccountOpen = account !== undefined && account.credentials.userId !== userId;

    if (status === 'deletionRequested') {
      await (isAnotherAccountOpen ? this.erase(identity) : this.eraseWithProgress(identity));
    } else if (status === 'active') {
      await this.localAccounts.setStatus(identity, 'deletedElsewhere');
      const nextState: AccountState = { status: 'signedOut', deletedCopy: identity };
      if (!account) this.setState(nextState);
      else if (!isAnotherAccountOpen) await this.close(account, nextState);
    }
  }

  private async eraseWithProgress(identity: AccountIdentity): Promise<void> {
    const runningState: AccountState = { status: 'deleted', identity, erasure: 'running' };
    const account = this.getOpenAccount();
    // If the database stays open, deleting it fails and is reported.
    if (account) await this.stop(account, runningState).catch(() => undefined);
    else this.setState(runningState);
    const isComplete = await this.erase(identity);
    this.setState({ ...runningState, erasure: isComplete ? 'complete' : 'failed' });
  }

  private erase(identity: AccountIdentity): Promise<boolean> {
    return eraseAccountData(this.services, this.localAccounts, identity);
  }

  private getOpenAccount(): Account | undefined {
    return this.state.status === 'signedIn' ? this.state.account : undefined;
  }

  private setState(state: AccountState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
