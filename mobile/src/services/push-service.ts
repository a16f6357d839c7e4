export interface PushMessage {
  title: string;
  body: string;
  /** The route that the message opens. */
  path: string;
}

export interface PushService {
  /** Starts delivery to this phone. */
  register(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Passes a message that the app received itself, over the gym socket, to the listeners. */
  deliver(message: PushMessage): void;
}

/** Uses no vendor, so messages arrive only while the app is open. */
export function createInAppPushService(): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    deliver(message) {
      if (isRegistered) listeners.forEach((listener) => listener(message));
    },
  };
}
