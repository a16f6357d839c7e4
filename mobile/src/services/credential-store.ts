import type { Credentials } from '@/types/records';

export interface CredentialStore {
  /** Rejects when the keychain is locked, which does not mean signed out. */
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}
