import { getErrorCode } from '@/api/api-error';
import { describeApiError } from '@/api/describe-error';
import { useShowToast } from '@/components/feedback/toast-context';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/state';

const MESSAGES_BY_CODE: Record<string, string> = {
  already_a_member: "You're already in a gym. Leave it first.",
  not_a_member: "You're no longer in this gym.",
  not_the_creator: "Only the gym's creator can do that.",
  unknown_feed_item: 'That session is no longer shared.',
  unknown_join_code: 'No gym has that code. Check it with a member, as it may have changed.',
  unknown_member: 'That member has already left.',
};

export function describeGymError(error: unknown): string {
  return MESSAGES_BY_CODE[getErrorCode(error)] ?? describeApiError(error);
}

/** The returned function resolves to whether `command` succeeded. A failure is shown in a toast. */
export function useGymCommand(): (command: AppThunk) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return async (command) => {
    try {
      await dispatch(command);
      return true;
    } catch (error) {
      showToast({ message: describeGymError(error), isError: true });
      return false;
    }
  };
}
