import type { Schemas } from '@/types/records';

export class ApiError extends Error {
  /** The server's machine-readable code, or `network` or `timeout` when it did not respond. */
  readonly code: string;
  readonly issues: Schemas['ValidationIssue'][];
  readonly retryAfterSec: number | null;

  /** `status` is null when there was no response. */
  constructor(
    readonly status: number | null,
    body: Partial<Schemas['ErrorResponse']>,
  ) {
    super(body.message ?? `Request failed with status ${status}`);
    this.code = body.code ?? 'unknown';
    this.issues = body.issues ?? [];
    this.retryAfterSec = body.retryAfterSec ?? null;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}
