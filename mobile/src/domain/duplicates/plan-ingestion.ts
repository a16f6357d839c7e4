import { forEachInBatches } from '@/domain/collections/batches';
import { buildDeletion, buildUpsert, type RecordChange } from '@/domain/records/changes';
import type { Route, TrainingSession } from '@/types/records';

import { groupDuplicates } from './match';
import { indexByKnownIds, mergeSessions } from './merge';

/** A health, watch or CSV session. Its id must be the same on every phone and every read. */
export interface IncomingSession {
  session: TrainingSession;
  route?: Route | null;
}

export interface StoredLog {
  sessions: readonly TrainingSession[];
  deletedIds: ReadonlySet<string>;
  routeIds: ReadonlySet<string>;
  sharedIds: ReadonlySet<string>;
}

export interface IngestionOptions {
  /** Stores sessions that the athlete deleted before. */
  restoresDeleted?: boolean;
}

/** Each incoming session is in exactly one of the four session lists. */
export interface IngestionPlan {
  added: TrainingSession[];
  merged: TrainingSession[];
  alreadyPresent: TrainingSession[];
  deletedBefore: TrainingSession[];
  changes: RecordChange[];
  /** Stored routes to save under another session's id. Their content is not in memory. */
  routeCopies: { sourceId: string; targetId: string; timestampMs: number }[];
}

type IncomingById = Map<string, IncomingSession>;

/** Adds the sessions that must not be stored to `plan`, and returns the others. */
function filterIncoming(
  plan: IngestionPlan,
  incoming: readonly IncomingSession[],
  log: StoredLog,
  { restoresDeleted }: IngestionOptions,
): IncomingById {
  const knownSessions = indexByKnownIds(log.sessions);
  const accepted: IncomingById = new Map();
  for (const item of incoming) {
    const { id } = item.session;
    if (knownSessions.has(id) || accepted.has(id)) plan.alreadyPresent.push(item.session);
    else if (log.deletedIds.has(id) && !restoresDeleted) plan.deletedBefore.push(item.session);
    else accepted.set(id, item);
  }
  return accepted;
}

function planRoute(
  plan: IngestionPlan,
  group: TrainingSession[],
  accepted: IncomingById,
  log: StoredLog,
): void {
  const [{ id: targetId, startAt }] = group;
  const owner = group.find(({ id }) => accepted.get(id)?.route ?? log.routeIds.has(id));
  if (!owner || log.routeIds.has(targetId)) return;
  const timestampMs = Date.parse(startAt);
  const route = accepted.get(owner.id)?.route;
  if (route) plan.changes.push(buildUpsert('route', { ...route, id: targetId }, timestampMs));
  else plan.routeCopies.push({ sourceId: owner.id, targetId, timestampMs });
}

function planRemoval(plan: IngestionPlan, { id, startAt }: TrainingSession, log: StoredLog): void {
  // A duplicate that was never stored also gets a tombstone, so it stays out after the kept
  // session is deleted. The extra millisecond beats another phone's ingestion of it.
  const timestampMs = Date.parse(startAt) + 1;
  plan.changes.push({ ...buildDeletion('session', id), timestampMs });
  if (log.routeIds.has(id)) plan.changes.push({ ...buildDeletion('route', id), timestampMs });
  if (log.sharedIds.has(id)) plan.changes.push(buildDeletion('sessionShare', id));
}

/** Plans storing `incoming`, and merging all duplicates, including those already in `log`. */
export async function planIngestion(
  incoming: readonly IncomingSession[],
  log: StoredLog,
  options: IngestionOptions = {},
): Promise<IngestionPlan> {
  const plan: IngestionPlan = {
    added: [],
    merged: [],
    alreadyPresent: [],
    deletedBefore: [],
    changes: [],
    routeCopies: [],
  };
  const accepted = filterIncoming(plan, incoming, log, options);
  const acceptedSessions = [...accepted.values()].map(({ session }) => session);

  const groups = await groupDuplicates([...log.sessions, ...acceptedSessions]);
  await forEachInBatches(groups, (group) => {
    const newSessions = group.filter(({ id }) => accepted.has(id));
    if (group.length === 1 && newSessions.length === 0) return;

    const kept = group.reduce(mergeSessions);
    // Stamped with the start time, so ingestion never overwrites an edit or revives a deletion.
    // A merged version beats an unmerged one from another phone. A restore is stamped as an edit.
    const timestampMs = log.deletedIds.has(kept.id)
      ? undefined
      : Date.parse(kept.startAt) + kept.mergedIds.length;
    plan.changes.push(buildUpsert('session', kept, timestampMs));
    planRoute(plan, group, accepted, log);
    for (const duplicate of group.slice(1)) planRemoval(plan, duplicate, log);

    const isNewToLog = newSessions.length === group.length;
    if (isNewToLog) plan.added.push(kept);
    for (const session of newSessions.slice(isNewToLog ? 1 : 0)) plan.merged.push(session);
  });
  return plan;
}
