import { resolveLink } from '@/domain/shortcuts/links';
import { createLinkBuffer } from '@/services/link-buffer';

/** URLs that arrive while the app runs. They wait here during sign-in and onboarding. */
export const systemLinks = createLinkBuffer();

/**
 * The router calls this for every URL on a phone. The launch URL becomes its initial state. A later
 * one goes to `ShortcutListener`, because the navigator may not be mounted; null stops the router.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const route = resolveLink(path);
  if (initial || !route.startsWith('/')) return route;
  systemLinks.publish(route);
  return null;
}
