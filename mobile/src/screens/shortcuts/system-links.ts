import { resolveLink } from '@/domain/shortcuts/links';
import { createLinkBuffer } from '@/services/link-buffer';

/** modules/health-connect/PrivacyLinkActivity.kt opens it. */
const PRIVACY_PATH = '/privacy';

/** URLs that arrive while the app runs. They wait here during sign-in and onboarding. */
export const systemLinks = createLinkBuffer();
/** Links to the privacy policy, which do not wait for sign-in. */
export const privacyLinks = createLinkBuffer();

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
  if (route === PRIVACY_PATH) {
    privacyLinks.publish(route);
    return initial ? '/' : null;
  }
  if (initial || !route.startsWith('/')) return route;
  systemLinks.publish(route);
  return null;
}
