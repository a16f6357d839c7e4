import type { ApiClient } from '@/api/api-client';
import type { RecordVersion } from '@/storage/record-table';
import type { Entity, SyncRecord } from '@/types/records';

export interface PulledPage {
  versions: RecordVersion[];
  cursor: number;
  hasMore: boolean;
}

export interface SyncTransport {
  /** Resolves to the server's records for the writes that were stale. */
  push(versions: RecordVersion[]): Promise<RecordVersion[]>;
  pull(cursor: number, limit?: number): Promise<PulledPage>;
}

export function encodeRecord({ type, id, updatedAt, entity }: RecordVersion): SyncRecord {
  // The id travels in the envelope; JSON.stringify omits the undefined field.
  return { type, id, updatedAt, data: entity && { ...entity, id: undefined } } as SyncRecord;
}

function decodeRecord({ type, id, updatedAt, data }: SyncRecord): RecordVersion {
  return { type, id, updatedAt, entity: data && ({ ...data, id } as Entity) };
}

export function createSyncTransport(api: ApiClient): SyncTransport {
  return {
    async push(versions) {
      const body = { writes: versions.map(encodeRecord) };
      const { results } = await api.send((client) => client.POST('/sync', { body }));
      return results.flatMap(({ current }) => (current ? decodeRecord(current as SyncRecord) : []));
    },

    async pull(cursor, limit) {
      const page = await api.send((client) =>
        client.GET('/sync', { params: { query: { cursor, limit } } }),
      );
      const versions = (page.changes as SyncRecord[]).map(decodeRecord);
      return { versions, cursor: page.cursor, hasMore: page.hasMore };
    },
  };
}
