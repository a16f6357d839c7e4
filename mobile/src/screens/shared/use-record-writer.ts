import { useShowToast } from '@/components/feedback/toast-context';
import type { RecordChange } from '@/domain/records/changes';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { saveRecords, saveRecordsWithUndo } from '@/store/records';

const SAVE_ERROR = "Couldn't save on this phone. Free up some space and try again.";

/** Each function resolves to whether the changes were stored. A failure is shown in a toast. */
interface RecordWriter {
  save(changes: RecordChange[]): Promise<boolean>;
  /** Shows `message` with Undo. For deletes and merges. */
  saveWithUndo(changes: RecordChange[], message: string): Promise<boolean>;
}

export function useRecordWriter(): RecordWriter {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();

  async function reportOutcome(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch {
      haptics.play('error');
      showToast({ message: SAVE_ERROR, isError: true });
      return false;
    }
  }

  function save(changes: RecordChange[]): Promise<boolean> {
    return reportOutcome(dispatch(saveRecords(changes)));
  }

  function saveWithUndo(changes: RecordChange[], message: string): Promise<boolean> {
    return reportOutcome(
      dispatch(saveRecordsWithUndo(changes)).then((undoChanges) =>
        showToast({ message, action: { label: 'Undo', onPress: () => save(undoChanges) } }),
      ),
    );
  }

  return { save, saveWithUndo };
}
