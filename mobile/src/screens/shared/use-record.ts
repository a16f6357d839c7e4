import { useMemo } from 'react';

import { type Collections, findRecordById } from '@/domain/records/collections';
import { useAppSelector } from '@/store/hooks';
import type { RecordType } from '@/types/records';

/** undefined when the record is deleted or has not synced yet. */
export function useRecord<T extends RecordType>(
  type: T,
  id: string | null | undefined,
): Collections[T][number] | undefined {
  const collection = useAppSelector((state) => state.records[type]);
  return useMemo(() => findRecordById(collection, id), [collection, id]);
}
