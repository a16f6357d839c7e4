import { XMLParser } from 'fast-xml-parser';

import { forEachInBatches } from '@/domain/collections/batches';
import type { Route, TrainingSession } from '@/types/records';

import { GpxError } from './gpx-error';
import { buildRoute, type TrackPoint } from './route';
import { splitGpx } from './split-gpx';

const LIST_TAGS = new Set(['trk', 'trkseg', 'trkpt', 'rte', 'rtept']);
const CLOSING_TAG = /<\/(\w+:)?gpx\s*>/;
const ISO_DATE_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)?$/;

interface GpxPoint {
  lat?: unknown;
  lon?: unknown;
  ele?: unknown;
  time?: unknown;
}

interface GpxRoot {
  trk?: { trkseg?: { trkpt?: GpxPoint[] }[] }[];
  rte?: { rtept?: GpxPoint[] }[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  // Skips building a path string for every tag.
  jPath: false,
  isArray: (tagName) => LIST_TAGS.has(tagName),
});

function parseRoot(text: string): GpxRoot | undefined {
  // The parser accepts a truncated file, which would give only part of the route.
  if (!CLOSING_TAG.test(text)) return undefined;
  try {
    return parser.parse(text).gpx;
  } catch {
    return undefined;
  }
}

function parseNumber(value: unknown): number {
  return typeof value === 'string' && value !== '' ? Number(value) : NaN;
}

function parseTimestampMs(value: unknown): number | null {
  const match = typeof value === 'string' ? ISO_DATE_TIME.exec(value) : null;
  if (!match) return null;
  // A GPX time without an offset is UTC.
  return Date.parse(match[1] ? match[0] : `${match[0]}Z`);
}

function parsePoint({ lat, lon, ele, time }: GpxPoint): TrackPoint {
  return {
    latitude: parseNumber(lat),
    longitude: parseNumber(lon),
    elevationM: parseNumber(ele),
    timestampMs: parseTimestampMs(time),
  };
}

/** Reads GPX 1.0 or 1.1 as the route of `session`. Rejects with GpxError. */
export async function parseGpx(
  text: string,
  session: Pick<TrainingSession, 'id' | 'startAt'>,
): Promise<Route> {
  const trackPoints: TrackPoint[] = [];
  const plannedPoints: TrackPoint[] = [];
  await forEachInBatches(splitGpx(text), (document) => {
    const root = parseRoot(document);
    if (root === undefined) {
      throw new GpxError(
        "This isn't a complete GPX file. Export it again and choose the .gpx file.",
      );
    }
    for (const { trkpt = [] } of (root.trk ?? []).flatMap((track) => track.trkseg ?? [])) {
      for (const point of trkpt) trackPoints.push(parsePoint(point));
    }
    for (const { rtept = [] } of root.rte ?? []) {
      for (const point of rtept) plannedPoints.push(parsePoint(point));
    }
  });
  const route = buildRoute(session, trackPoints.length > 0 ? trackPoints : plannedPoints);
  if (!route) throw new GpxError('This file has no route. Choose one recorded with GPS.');
  return route;
}
