// The Strava archive keeps each route in a file that the Filename column names.
import { type ProgressListener, yieldToEventLoop } from '@/domain/collections/batches';
import { GpxError } from '@/domain/routes/gpx-error';
import { readGpxFile } from '@/domain/routes/read-gpx-file';
import type { Route, TrainingSession } from '@/types/records';

import type { SourceFile } from './import-file';
import type { ParsedFile } from './parsed-file';

/** Routes stay in memory until they are stored together. */
const MAX_ROUTE_COUNT = 200;
const GPX_NAME = /\.gpx(\.gz)?$/i;
const ACTIVITY_FILE_NAME = /\.(gpx|fit|tcx)(\.gz)?$/i;

export interface SkippedFile {
  fileName: string;
  reason: string;
}

export interface LoadedRoutes {
  routes: Route[];
  skippedFiles: SkippedFile[];
}

export interface RouteTarget extends Pick<TrainingSession, 'id' | 'startAt'> {
  hasRoute: boolean;
}

export function isActivityFile({ name }: SourceFile): boolean {
  return ACTIVITY_FILE_NAME.test(name);
}

/** The same key for "activities/1.gpx.gz" in the CSV and a picked "1.gpx.gz" or "1.gpx". */
function getRouteFileKey(path: string): string {
  return path.toLowerCase().replace(/^.*[/\\]|\.gz$/g, '');
}

export function mapRouteFilesToSessionIds({ sessions }: ParsedFile): Record<string, string> {
  return Object.fromEntries(
    sessions.flatMap(({ id, activity }) =>
      activity && GPX_NAME.test(activity.routeFileName)
        ? [[getRouteFileKey(activity.routeFileName), id]]
        : [],
    ),
  );
}

/** Never rejects: a file that gives no route is reported with the reason. */
export async function loadRouteFiles(
  files: SourceFile[],
  findTarget: (fileKey: string) => RouteTarget | undefined,
  previousRoutes: Route[],
  onProgress?: ProgressListener,
): Promise<LoadedRoutes> {
  const routesById = new Map(previousRoutes.map((route) => [route.id, route]));
  const skippedFiles: SkippedFile[] = [];

  /** Resolves to the reason for skipping the file, or null. */
  async function addRoute(file: SourceFile): Promise<string | null> {
    if (!GPX_NAME.test(file.name)) return 'Only .gpx and .gpx.gz routes can be read';
    const target = findTarget(getRouteFileKey(file.name));
    if (!target) return 'No Strava session names this file. Choose it with activities.csv.';
    if (target.hasRoute) return 'The session already has a route';
    if (routesById.has(target.id)) return null;
    if (routesById.size === MAX_ROUTE_COUNT) {
      return `One import takes ${MAX_ROUTE_COUNT} routes. Add this one afterwards.`;
    }
    try {
      routesById.set(target.id, await readGpxFile(file, target));
      return null;
    } catch (error) {
      return error instanceof GpxError ? error.message : "The file couldn't be opened";
    }
  }

  for (const [index, file] of files.entries()) {
    const reason = await addRoute(file);
    if (reason !== null) skippedFiles.push({ fileName: file.name, reason });
    onProgress?.((index + 1) / files.length);
    await yieldToEventLoop();
  }
  return { routes: [...routesById.values()], skippedFiles };
}
