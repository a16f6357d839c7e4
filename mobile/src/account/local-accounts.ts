import { type KeyValueBackend, KeyValueStore } from '@/storage/key-value-store';

/** An account that has data on this phone. */
export interface LocalAccount {
  userId: string;
  email: string;
  /**
   * `deletionRequested`: this phone sent `DELETE /account` and has no confirmation yet.
   * `erasing`: the deletion is confirmed, and the phone's data may not be cleared yet.
   * `deletedElsewhere`: the data stays until the athlete erases it.
   */
  status: 'active' | 'deletionRequested' | 'erasing' | 'deletedElsewhere';
  /** When `status` was set. */
  updatedAtMs: number;
}

export type AccountIdentity = Pick<LocalAccount, 'userId' | 'email'>;

/** Stored outside each account's own keys, so an entry outlives the clearing of its data. */
export class LocalAccounts {
  private readonly store: KeyValueStore;

  constructor(
    backend: KeyValueBackend,
    private readonly clock: { now(): Date },
  ) {
    this.store = new KeyValueStore(backend, 'localAccounts');
  }

  async findAll(predicate: (account: LocalAccount) => boolean): Promise<LocalAccount[]> {
    return (Object.values(await this.store.readAll()) as LocalAccount[]).filter(predicate);
  }

  async findById(userId: string): Promise<LocalAccount | undefined> {
    return (await this.findAll((account) => account.userId === userId)).at(0);
  }

  setStatus({ userId, email }: AccountIdentity, status: LocalAccount['status']): Promise<void> {
    const account: LocalAccount = {
      userId,
      email,
      status,
      updatedAtMs: this.clock.now().getTime(),
    };
    return this.store.write(userId, account);
  }

  remove(userId: string): Promise<void> {
    return this.store.write(userId, null);
  }
}
