import { findPartitionIndex } from '@/domain/collections/sorted-search';
import type { Entity, RecordType } from '@/types/records';

import type { CommittedChange } from './changes';
import { RECORD_REGISTRY, RECORD_TYPES } from './registry';

type CollectionItem<T extends RecordType> = T extends 'route' ? { id: string } : Entity<T>;

/** Every record of an account, each type sorted as the registry defines. */
export type Collections = { [T in RecordType]: readonly CollectionItem<T>[] };

/** Searches from the newest record, which screens ask for most. */
export function findRecordById<Collection extends readonly { id: string }[]>(
  collection: Collection,
  id: string | null | undefined,
): Collection[number] | undefined {
  return collection.findLast((entity) => entity.id === id);
}

function getSortKey<T extends RecordType>(type: T, entity: Entity<T>): string {
  return (RECORD_REGISTRY[type].getSortKey?.(entity) ?? '') + entity.id;
}

export function sortEntities(type: RecordType, entities: readonly Entity[]): Entity[] {
  return entities
    .map((entity) => ({ entity, key: getSortKey(type, entity) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ entity }) => entity);
}

/** Inserts by binary search, so a save does not sort the whole log again. */
function insertEntities(type: RecordType, sorted: Entity[], additions: Entity[]): Entity[] {
  // Each insertion moves the array's tail, so a large import is cheaper to sort.
  if (additions.length > sorted.length / 8) return sortEntities(type, [...sorted, ...additions]);
  for (const addition of sortEntities(type, additions)) {
    const key = getSortKey(type, addition);
    const index = findPartitionIndex(sorted, (entity) => getSortKey(type, entity) < key);
    sorted.splice(index, 0, addition);
  }
  return sorted;
}

/** Collections without a change keep their identity, so their selectors stay memoized. */
export function applyChanges(collections: Collections, changes: CommittedChange[]): Collections {
  const updated: Record<RecordType, readonly { id: string }[]> = { ...collections };
  const changedTypes = new Set(changes.map((change) => change.type));
  // A newer app may sync a type that is not registered here. It stays in SQLite until an update.
  for (const type of RECORD_TYPES.filter((knownType) => changedTypes.has(knownType))) {
    const typeChanges = changes.filter((change) => change.type === type);
    const entitiesById = new Map(typeChanges.map(({ id, entity }) => [id, entity]));
    const unchanged = typeChanges.every(({ isNew }) => isNew)
      ? updated[type].slice()
      : updated[type].filter(({ id }) => !entitiesById.has(id));
    const additions = [...entitiesById.values()]
      .filter((entity) => entity !== null)
      .map((entity) => (RECORD_REGISTRY[type].isLazy ? { id: entity.id } : entity));
    updated[type] = insertEntities(type, unchanged as Entity[], additions as Entity[]);
  }
  return updated as Collections;
}
