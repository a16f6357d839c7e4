import { compact } from 'es-toolkit';

import type { Collections } from '@/domain/records/collections';
import { RECORD_REGISTRY, RECORD_TYPES } from '@/domain/records/registry';
import type { RecordRepository } from '@/storage/record-repository';

import { buildSection, type ExportSection } from './export-section';

/** One section for each type in the record registry. */
export function listRecordSections(
  records: Collections,
  repository: RecordRepository,
): ExportSection[] {
  return RECORD_TYPES.map((type) => {
    const entities: readonly { id: string }[] = records[type];
    if (!RECORD_REGISTRY[type].isLazy) return buildSection(type, entities);
    // A lazy record can be megabytes, and may have been deleted since the export began.
    const batches = entities.map(
      ({ id }) =>
        async () =>
          compact([await repository.readEntity(type, id)]),
    );
    return { key: type, batches };
  });
}
