import { buildUpsert } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';
import { type HealthStore, HealthStoreError } from '@/services/health-store';
import type { SyncStatus } from '@/types/records';

import type { AccountContext } from './account-context';
import { healthAccess } from './health-access';
import { ingestHealthData } from './health-run';
import { defineLocalValue } from './local-values';
import { saveRecords } from './records';
import { selectProfile, selectRecordById } from './selectors';
import type { AppThunk, RootState } from './state';

interface RunQueue {
  lastRun: Promise<void>;
  abortController: AbortController;
}

const runQueues = new WeakMap<AccountContext, RunQueue>();

/** The id of this phone's SyncStatus record. */
const healthStatusId = defineLocalValue<string | null>('healthStatusId', null);

export function selectHealthStatus(state: RootState): SyncStatus | undefined {
  return selectRecordById(state, 'syncStatus', healthStatusId.select(state));
}

export function selectHasRequestedHealthAccess(state: RootState): boolean {
  return ['granted', 'denied'].includes(healthAccess.select(state));
}

/** Also true after a denial, so that access granted in the system settings is noticed. */
export function selectCanSyncHealth(state: RootState): boolean {
  return (
    selectHasRequestedHealthAccess(state) &&
    state.sync.hasCompletedPull &&
    selectProfile(state) !== undefined
  );
}

function getRunQueue(context: AccountContext): RunQueue {
  const queue = runQueues.get(context) ?? {
    lastRun: Promise.resolve(),
    abortController: new AbortController(),
  };
  runQueues.set(context, queue);
  return queue;
}

function describeHealthError(error: unknown, { name }: HealthStore): string {
  switch (error instanceof HealthStoreError && error.code) {
    case 'denied':
      return `No health data was readable. Check access in ${name}.`;
    case 'deferred':
      return `${name} couldn't be read in the background. It syncs when you open Roundbook.`;
    case 'unavailable':
      return `${name} isn't available on this phone. Install or update it, then try again.`;
    default:
      return `Couldn't finish reading ${name}. Try again.`;
  }
}

function saveHealthStatus(lastError: string | null): AppThunk {
  return async (dispatch, getState, { services }) => {
    const id = healthStatusId.select(getState()) ?? createId();
    const lastRunAt = services.clock.now().toISOString();
    await dispatch(healthStatusId.save(id));
    await dispatch(
      saveRecords([buildUpsert('syncStatus', { id, kind: 'health', lastRunAt, lastError })]),
    );
  };
}

function runHealthSync(isBackfill: boolean, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (signal.aborted || !selectCanSyncHealth(getState())) return;
    let lastError: string | null = null;
    try {
      await dispatch(ingestHealthData(isBackfill, signal));
    } catch (error) {
      lastError = describeHealthError(error, services.healthStore);
      const isDenied = error instanceof HealthStoreError && error.code === 'denied';
      if (isDenied && !signal.aborted) await dispatch(healthAccess.save('denied'));
    }
    if (!signal.aborted) await dispatch(saveHealthStatus(lastError));
  };
}

/** Runs after any earlier run. Rejects only when the run's SyncStatus cannot be stored. */
export function syncHealth({ isBackfill = false } = {}): AppThunk {
  return (dispatch, _getState, context) => {
    const queue = getRunQueue(context);
    const run = queue.lastRun.then(() =>
      dispatch(runHealthSync(isBackfill, queue.abortController.signal)),
    );
    // Also marks a rejection as handled for callers that do not wait for the run.
    queue.lastRun = run.catch(() => undefined);
    return run;
  };
}

/** Discards the results of the active run, and prevents further runs for this account. */
export function stopHealthSync(): AppThunk<void> {
  return (_dispatch, _getState, context) => getRunQueue(context).abortController.abort();
}

/** Resolves once the system prompt is answered. A backfill then runs and reports any failure. */
export function requestHealthAccess(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const isGranted = await services.healthStore.requestAccess().catch(() => false);
    await dispatch(healthAccess.save(isGranted ? 'granted' : 'denied'));
    void dispatch(syncHealth({ isBackfill: true }));
  };
}
