import { partition } from 'es-toolkit';

import { type ProgressListener, yieldToEventLoop } from '@/domain/collections/batches';
import { indexByKnownIds } from '@/domain/duplicates/merge';
import type { IngestionPlan } from '@/domain/duplicates/plan-ingestion';
import type { ExerciseMatches, ImportAnswers } from '@/domain/import/answers';
import { buildSessions, type BuiltSessions } from '@/domain/import/build-sessions';
import type { LoadedFile } from '@/domain/import/import-file';
import {
  type LoadedRoutes,
  loadRouteFiles,
  mapRouteFilesToSessionIds,
  type RouteTarget,
} from '@/domain/import/route-files';
import { groupSkippedRows, listRowsLeftOut, type SkippedRange } from '@/domain/import/skipped-rows';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import type { PickedFile } from '@/services/file-picker';
import type { Exercise, Route } from '@/types/records';

import { ingestSessions, previewIngestion } from './ingestion';
import { defineLocalValue } from './local-values';
import { saveRecords } from './records';
import { selectSessions, selectUnitSystem } from './selectors';
import type { AppThunk } from './state';

/** Kept so that route files can be picked on a later day, without the CSV. */
const sessionIdsByRouteFile = defineLocalValue<Record<string, string>>('importRouteFiles', {});

/** Preselected in the next import, so a longer export joins the same exercises. */
export const importedExerciseMatches = defineLocalValue<ExerciseMatches>(
  'importExerciseMatches',
  {},
);

export interface ImportPreview extends BuiltSessions {
  plan: IngestionPlan;
}

export interface ImportOutcome {
  addedCount: number;
  mergedCount: number;
  routeCount: number;
  skippedRanges: SkippedRange[];
}

/** The new exercises of the sessions that `plan` stores. */
function filterUsedExercises(exercises: Exercise[], { added, merged }: IngestionPlan): Exercise[] {
  const usedIds = new Set<string>();
  for (const session of [...added, ...merged]) {
    for (const { exerciseId } of session.exercises) usedIds.add(exerciseId);
  }
  return exercises.filter(({ id }) => usedIds.has(id));
}

function buildRouteUpsert(route: Route): RecordChange {
  return buildUpsert('route', route, Date.parse(route.startAt));
}

export function previewImport(
  file: LoadedFile,
  answers: ImportAnswers,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, getState) => {
    const built = await buildSessions(file, answers, {
      unitSystem: selectUnitSystem(getState()),
      customExercises: getState().records.exercise,
    });
    await yieldToEventLoop();
    const incoming = built.sessions.map((session) => ({ session }));
    const plan = await dispatch(previewIngestion(incoming, answers));
    return { ...built, newExercises: filterUsedExercises(built.newExercises, plan), plan };
  };
}

/** Reads routes for the sessions of `file` and of earlier imports. Stores nothing. */
export function loadRoutes(
  routeFiles: PickedFile[],
  file: LoadedFile | null,
  previousRoutes: Route[],
  onProgress: ProgressListener,
): AppThunk<Promise<LoadedRoutes>> {
  return (_dispatch, getState) => {
    const sessionIds = {
      ...sessionIdsByRouteFile.select(getState()),
      ...(file && mapRouteFilesToSessionIds(file)),
    };
    // A merged session lives on under the id of the one that was kept.
    const storedSessions = indexByKnownIds(selectSessions(getState()));
    const routeIds = new Set(getState().records.route.map(({ id }) => id));

    function findTarget(fileKey: string): RouteTarget | undefined {
      const stored = storedSessions.get(sessionIds[fileKey]);
      if (stored) return { ...stored, hasRoute: routeIds.has(stored.id) };
      const parsed = file?.sessions.find(({ id }) => id === sessionIds[fileKey]);
      return parsed && { id: parsed.id, startAt: parsed.start.toISOString(), hasRoute: false };
    }
    return loadRouteFiles(routeFiles, findTarget, previousRoutes, onProgress);
  };
}

/** Stores routes of sessions that are already in the log. */
export function saveRoutes(
  routes: Route[],
  onProgress: ProgressListener,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch) => {
    await dispatch(saveRecords(routes.map(buildRouteUpsert), onProgress));
    return { addedCount: 0, mergedCount: 0, routeCount: routes.length, skippedRanges: [] };
  };
}

/** Stores the sessions with their new exercises and routes, or rejects and stores none. */
export function saveImport(
  file: LoadedFile,
  answers: ImportAnswers,
  routes: Route[],
  onProgress: ProgressListener,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState) => {
    const { sessions, newExercises, skippedRows } = await dispatch(previewImport(file, answers));
    await dispatch(
      sessionIdsByRouteFile.save({
        ...sessionIdsByRouteFile.select(getState()),
        ...mapRouteFilesToSessionIds(file),
      }),
    );
    await dispatch(importedExerciseMatches.save(answers.exerciseMatches));
    const storedIds = new Set(selectSessions(getState()).map(({ id }) => id));
    const [lateRoutes, newRoutes] = partition(routes, ({ id }) => storedIds.has(id));
    const routesById = new Map(newRoutes.map((route) => [route.id, route]));
    const incoming = sessions.map((session) => ({ session, route: routesById.get(session.id) }));
    const extraChanges = [
      // Stamped in the past, like the sessions, so an edit on another phone wins.
      ...newExercises.map((exercise) =>
        buildUpsert('exercise', exercise, Date.parse(sessions[0].startAt)),
      ),
      ...lateRoutes.map(buildRouteUpsert),
    ];

    await yieldToEventLoop();
    const { restoresDeleted } = answers;
    const plan = await dispatch(
      ingestSessions(incoming, { restoresDeleted, extraChanges, onProgress }),
    );
    const routeChanges = plan.changes.filter(({ type, entity }) => type === 'route' && entity);
    return {
      addedCount: plan.added.length,
      mergedCount: plan.merged.length,
      routeCount: routeChanges.length + lateRoutes.length,
      skippedRanges: groupSkippedRows([...skippedRows, ...listRowsLeftOut(file, plan)]),
    };
  };
}
