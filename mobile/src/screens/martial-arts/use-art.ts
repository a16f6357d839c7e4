import { type Href, useLocalSearchParams } from 'expo-router';

import { sanitizeText } from '@/domain/text/sanitize';
import { useAppSelector } from '@/store/hooks';
import { selectPrimaryArt } from '@/store/martial-arts';
import { LIMITS } from '@/types/limits.generated';

export function getArtHref(
  pathname: string,
  art: string,
  params: Record<string, string> = {},
): Href {
  return { pathname, params: { art, ...params } };
}

/** The route's `art`, limited to what a record can store, or else the athlete's primary art. */
export function useArt(): string {
  const { art = '' } = useLocalSearchParams<{ art?: string }>();
  const primaryArt = useAppSelector(selectPrimaryArt);
  return sanitizeText(String(art).slice(0, LIMITS.Belt.art.maxLength)) || primaryArt;
}
