import { ApiError } from '@/api/api-error';

export interface DeletionErrorText {
  title: string;
  message: string;
}

const DATA_KEPT = 'Your data is still on this phone.';
const UNKNOWN_OUTCOME = 'If the server already deleted your account, this phone will clear itself.';

function describeCause(error: unknown): DeletionErrorText {
  if (!(error instanceof ApiError)) {
    return {
      title: "Couldn't send the request",
      message: `${DATA_KEPT} Free up some space and try again.`,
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

/** `isUnconfirmed` means that a request was sent, so the server may have deleted the account. */
export function describeDeletionError(error: unknown, isUnconfirmed: boolean): DeletionErrorText {
  const { title, message } = describeCause(error);
  return { title, message: isUnconfirmed ? `${message} ${UNKNOWN_OUTCOME}` : message };
}
