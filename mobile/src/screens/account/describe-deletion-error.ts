import { ApiError } from '@/api/api-error';

export interface DeletionErrorText {
  title: string;
  message: string;
}

const DATA_KEPT = 'Your data is still on this phone.';

/** Without a response the server's outcome is unknown, so no text claims that it kept the account. */
export function describeDeletionError(error: unknown): DeletionErrorText {
  if (!(error instanceof ApiError)) {
    return {
      title: "Couldn't send the request",
      message: 'Nothing was deleted. Free up some space on this phone and try again.',
    };
  }
  if (error.code === 'network') {
    return {
      title: "Couldn't reach the server",
      message: `${DATA_KEPT} Check your connection and try again.`,
    };
  }
  if (error.code === 'timeout') {
    return {
      title: "The server didn't answer in time",
      message: `${DATA_KEPT} Try again to confirm the deletion.`,
    };
  }
  return {
    title: 'The server had a problem',
    message: `${DATA_KEPT} Try again in a few minutes.`,
  };
}
