// The one path by which health, watch and CSV sessions enter the log.

import { SerialQueue } from '@/domain/concurrency/serial-queue';
import {
  type IncomingSession,
  type IngestionOptions,
  type IngestionPlan,
  planIngestion,
} from '@/domain/duplicates/plan-ingestion';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';

import { loadRecord, saveRecords } from './records';
import type { AppThunk } from './state';

interface SaveOptions extends IngestionOptions {
  /** Stored in the same transaction as the plan. */
  extraChanges?: RecordChange[];
  onProgress?: (fraction: number) => void;
}

// A plan is valid only for the log that it was made from.
const ingestionQueue = new SerialQueue();

function collectIds(entities: readonly { id: string }[]): Set<string> {
  return new Set(entities.map(({ id }) => id));
}

/** What `ingestSessions` would do now. Stores nothing. */
export function previewIngestion(
  incoming: readonly IncomingSession[],
  options?: IngestionOptions,
): AppThunk<Promise<IngestionPlan>> {
  return async (_dispatch, getState, { repository }) => {
    const deletedIds = new Set(await repository.readDeletedIds('session'));
    const { session, route, sessionShare } = getState().records;
    const log = {
      sessions: session,
      deletedIds,
      routeIds: collectIds(route),
      sharedIds: collectIds(sessionShare),
    };
    return planIngestion(incoming, log, options);
  };
}

/** Planning yields, so it repeats when an edit or a pull has changed the sessions meanwhile. */
function planForCurrentLog(
  incoming: readonly IncomingSession[],
  options: IngestionOptions,
): AppThunk<Promise<IngestionPlan>> {
  return async (dispatch, getState) => {
    const sessions = getState().records.session;
    const plan = await dispatch(previewIngestion(incoming, options));
    const isCurrent = sessions === getState().records.session;
    return isCurrent ? plan : dispatch(planForCurrentLog(incoming, options));
  };
}

/** Stores all of the plan or none. Rejects when the account's first pull cannot complete. */
export function ingestSessions(
  incoming: readonly IncomingSession[],
  options: SaveOptions = {},
): AppThunk<Promise<IngestionPlan>> {
  return async (dispatch, getState, { requestSync }) => {
    if (!getState().sync.hasCompletedPull) await requestSync();
    if (!getState().sync.hasCompletedPull) {
      throw new Error('ingestSessions requires sync.hasCompletedPull to be true');
    }
    return ingestionQueue.run(async () => {
      const plan = await dispatch(planForCurrentLog(incoming, options));
      const changes = [...plan.changes, ...(options.extraChanges ?? [])];
      for (const { sourceId, targetId, timestampMs } of plan.routeCopies) {
        const route = await dispatch(loadRecord('route', sourceId));
        if (route) changes.push(buildUpsert('route', { ...route, id: targetId }, timestampMs));
      }
      if (changes.length > 0) await dispatch(saveRecords(changes, options.onProgress));
      return plan;
    });
  };
}
