import type { z } from 'zod';

import { isWebUrl } from '@/domain/text/links';

import { buildNullableTextSchema } from './field-schemas';

/** An optional http or https link. Empty text becomes null. */
export function buildLinkSchema(limits: {
  maxLength: number;
}): z.ZodType<string | null, string | null> {
  return buildNullableTextSchema(limits).refine(
    (url) => url === null || isWebUrl(url),
    'Enter a link that starts with http:// or https://.',
  );
}
