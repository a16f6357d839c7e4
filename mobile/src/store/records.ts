import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { buildDeletion, type RecordChange } from '@/domain/records/changes';
import { applyChanges, type Collections } from '@/domain/records/collections';
import { RECORD_REGISTRY } from '@/domain/records/registry';
import type { QueueEntry } from '@/storage/queue-table';
import type { Commit } from '@/storage/record-repository';
import type { Entity, RecordKey, RecordType } from '@/types/records';

import type { AppThunk } from './state';

export const applyCommit = createAction<Commit>('records/applyCommit');

// Plain reducers: Immer would walk and freeze the whole log.
export function reduceRecords(state = {} as Collections, action: UnknownAction): Collections {
  if (!applyCommit.match(action) || action.payload.changes.length === 0) return state;
  return applyChanges(state, action.payload.changes);
}

export function reduceQueue(state: QueueEntry[] = [], action: UnknownAction): QueueEntry[] {
  if (!applyCommit.match(action)) return state;
  return state.length === 0 && action.payload.queue.length === 0 ? state : action.payload.queue;
}

/** The one way to change records. Stores all of `changes`, or rejects and stores none. */
export function saveRecords(
  changes: RecordChange[],
  onProgress?: (fraction: number) => void,
): AppThunk {
  return (_dispatch, _getState, { repository, services }) =>
    repository.writeChanges(changes, services.clock.now().getTime(), onProgress);
}

/** Like `saveRecords`, also deleting dependent records. Resolves to the changes that undo it. */
export function saveRecordsWithUndo(changes: RecordChange[]): AppThunk<Promise<RecordChange[]>> {
  return async (dispatch, getState, { repository }) => {
    const dependentDeletions = changes
      .filter(({ entity }) => entity === null)
      .flatMap(({ type, id }) =>
        (RECORD_REGISTRY[type].dependentTypes ?? []).map((dependent) =>
          buildDeletion(dependent, id),
        ),
      )
      .filter(({ type, id }) => getState().records[type].some((entity) => entity.id === id));
    const allChanges = [...changes, ...dependentDeletions];
    const undoChanges = await Promise.all(
      allChanges.map(async ({ type, id }) => ({
        type,
        id,
        entity: await repository.readEntity(type, id),
      })),
    );
    await dispatch(saveRecords(allChanges));
    return undoChanges;
  };
}

/** Reads a record that the store does not hold, such as a route. */
export function loadRecord<T extends RecordType>(
  type: T,
  id: string,
): AppThunk<Promise<Entity<T> | null>> {
  return (_dispatch, _getState, { repository }) => repository.readEntity(type, id);
}

export function retryWrite(key: RecordKey): AppThunk {
  return (_dispatch, _getState, { repository }) => repository.retryWrite(key);
}
