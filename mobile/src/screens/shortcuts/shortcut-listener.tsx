import { router } from 'expo-router';
import { useEffect } from 'react';

import { resolveLink } from '@/domain/shortcuts/links';
import { useServices } from '@/services/services-context';

import { systemLinks } from './system-links';

/** Opens the links that arrive while the navigator is mounted, and the ones that waited for it. */
export function ShortcutListener(): null {
  const { shortcuts } = useServices();
  useEffect(() => {
    const openLink = (link: string): void => router.navigate(resolveLink(link));
    const unsubscribeFunctions = [shortcuts.subscribe(openLink), systemLinks.subscribe(openLink)];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [shortcuts]);
  return null;
}
