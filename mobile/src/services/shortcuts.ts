/** The links that reach the app without a URL: from an App Intent or a tapped notification. */
export interface Shortcuts {
  /** Reports the link that is waiting, then each new one. Returns the unsubscribe function. */
  subscribe(listener: (link: string) => void): () => void;
}
