import type { Collections } from '@/domain/records/collections';
import { RECORD_REGISTRY, RECORD_TYPES } from '@/domain/records/registry';
import type { RecordRepository } from '@/storage/record-repository';
import type { RecordType } from '@/types/records';

import { buildSection, type ExportSection } from './export-section';

async function readRecordSection(
  type: RecordType,
  entities: readonly { id: string }[],
  repository: RecordRepository,
): Promise<ExportSection> {
  const updateTimes = await repository.readUpdateTimes(type);
  const toItem = (entity: { id: string }): object => ({
    updatedAt: new Date(updateTimes[entity.id]).toISOString(),
    ...entity,
  });
  if (!RECORD_REGISTRY[type].isLazy) return buildSection(type, entities, toItem);
  // A lazy record can be megabytes, and may have been deleted since the export began.
  const batches = entities.map(({ id }) => async () => {
    const entity = await repository.readEntity(type, id);
    return entity ? [toItem(entity)] : [];
  });
  return { key: type, batches };
}

/** One section for each type in the record registry. */
export function readRecordSections(
  records: Collections,
  repository: RecordRepository,
): Promise<ExportSection[]> {
  return Promise.all(
    RECORD_TYPES.map((type) => readRecordSection(type, records[type], repository)),
  );
}
