import type { Entity, RecordKey, RecordType } from '@/types/records';

export interface RecordChange extends RecordKey {
  /** null deletes the record. */
  entity: Entity | null;
  /** Replaces the clock when stamping. Ingested sessions pass their start time. */
  timestampMs?: number;
}

export interface CommittedChange extends RecordChange {
  /** The phone had no version of the record before, so no collection holds it. */
  isNew: boolean;
}

export function buildUpsert<T extends RecordType>(
  type: T,
  entity: Entity<T>,
  timestampMs?: number,
): RecordChange {
  return { type, id: entity.id, entity, timestampMs };
}

export function buildDeletion(type: RecordType, id: string): RecordChange {
  return { type, id, entity: null };
}

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}:${id}`;
}
