import type { Account } from './account';
import type { AccountIdentity } from './local-accounts';

export type AccountState =
  | { status: 'loading' }
  | { status: 'failed' }
  /** `deletedCopy` is this phone's data of an account that was deleted on another phone. */
  | { status: 'signedOut'; expiredEmail?: string; deletedCopy?: AccountIdentity }
  | { status: 'signedIn'; account: Account; deletedCopy?: AccountIdentity }
  /** The server has deleted the account. `erasure` is the progress of clearing the phone. */
  | { status: 'deleted'; identity: AccountIdentity; erasure: ErasureStatus };

export type ErasureStatus = 'running' | 'complete' | 'failed';
