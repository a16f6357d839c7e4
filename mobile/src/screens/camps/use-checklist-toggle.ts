import { useState } from 'react';

import { toggleChecklistItem } from '@/domain/camps/checklist';
import { SerialQueue } from '@/domain/concurrency/serial-queue';
import { buildUpsert } from '@/domain/records/changes';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppStore } from '@/store/hooks';
import { selectRecordById } from '@/store/selectors';

/** Each toggle writes the whole camp, so it waits for the previous write and reads its result. */
export function useChecklistToggle(campId: string): (itemId: string) => void {
  const store = useAppStore();
  const writer = useRecordWriter();
  const [writes] = useState(() => new SerialQueue());

  async function saveToggle(itemId: string): Promise<void> {
    const camp = selectRecordById(store.getState(), 'camp', campId);
    if (camp) await writer.save([buildUpsert('camp', toggleChecklistItem(camp, itemId))]);
  }

  return (itemId) => void writes.run(() => saveToggle(itemId));
}
