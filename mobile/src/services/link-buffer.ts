import type { Shortcuts } from './shortcuts';

export interface LinkBuffer extends Shortcuts {
  publish(link: string): void;
}

/** Passes each link to the subscriber. Without one, it keeps the latest link for the next. */
export function createLinkBuffer(): LinkBuffer {
  let subscriber: ((link: string) => void) | null = null;
  let pendingLink: string | null = null;

  function publish(link: string): void {
    pendingLink = subscriber ? null : link;
    subscriber?.(link);
  }

  return {
    publish,
    subscribe(listener) {
      subscriber = listener;
      if (pendingLink !== null) publish(pendingLink);
      return () => {
        subscriber = null;
      };
    },
  };
}
