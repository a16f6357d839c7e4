import { v4, v5 } from 'uuid';

const ID_NAMESPACE = '6f0c1f5e-8a0b-4d53-9d3e-52b7a1c9e4d7';

export function createId(): string {
  return v4();
}

/** The id of a record with a natural key, identical on every phone. */
export function deriveId(...keyParts: string[]): string {
  return v5(JSON.stringify(keyParts), ID_NAMESPACE);
}

export const PROFILE_ID = deriveId('profile');
