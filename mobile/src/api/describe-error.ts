import { formatCount } from '@/domain/text/numbers';

import { ApiError } from './api-error';

/** What happened and what to do, for failures that any request can have. */
export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Try again.';
  if (error.code === 'network') {
    return "Couldn't reach the server. Check your connection and try again.";
  }
  if (error.code === 'timeout') return 'The server took too long to answer. Try again.';
  if (error.status === 429) {
    const waitMin = Math.ceil((error.retryAfterSec ?? 60) / 60);
    return `Too many attempts. Try again in ${formatCount(waitMin, 'minute')}.`;
  }
  return 'The server had a problem. Try again in a moment.';
}
