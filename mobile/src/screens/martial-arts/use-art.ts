import { type Href, useLocalSearchParams } from 'expo-router';

import { sanitizeArt } from '@/domain/ranks/arts';
import { useAppSelector } from '@/store/hooks';
import { selectPrimaryArt } from '@/store/martial-arts';

export function getArtHref(
  pathname: string,
  art: string,
  params: Record<string, string> = {},
): Href {
  return { pathname, params: { art, ...params } };
}

/** The route's `art`, or else the athlete's primary art. */
export function useArt(): string {
  const { art } = useLocalSearchParams();
  const primaryArt = useAppSelector(selectPrimaryArt);
  return sanitizeArt(art) || primaryArt;
}
