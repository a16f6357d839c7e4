import { capitalize, lowerCase } from 'es-toolkit';

import type { ApiError } from '@/api/api-error';

/** The reason for each write that a 422 names, by its index in the batch. */
export function getRejectionReasons(error: ApiError): Map<number, string> {
  const reasons = new Map<number, string>();
  for (const { path, message } of error.issues) {
    // A path reads: writes, index, record type, data, then the nested field names.
    const [, index, , , ...fieldPath] = path;
    if (typeof index !== 'number' || reasons.has(index)) continue;
    const fieldName = fieldPath.findLast((part) => typeof part === 'string');
    reasons.set(index, fieldName ? `${capitalize(lowerCase(fieldName))}: ${message}` : message);
  }
  return reasons;
}
