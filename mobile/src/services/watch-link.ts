import type { WatchContext } from '@/domain/watch/messages';

export type WatchStatus = 'unsupported' | 'notPaired' | 'notInstalled' | 'installed' | 'reachable';

export interface WatchLink {
  /** Reports the current status, then each change. Returns the unsubscribe function. */
  subscribeToStatus(listener: (status: WatchStatus) => void): () => void;
  /** Delivers unvalidated JSON, again and again until acknowledged. Returns the unsubscribe function. */
  subscribeToSessions(listener: (json: string) => void): () => void;
  /** Links the watch to an account, and makes it resend that account's waiting sessions. */
  sendContext(context: WatchContext): void;
  /** Lets the watch delete its copy. Call only once the session is stored. */
  acknowledgeSession(sessionId: string): void;
  /** Unlinks the account of the last context, and deletes its waiting sessions from the watch. */
  clear(): Promise<void>;
}
