import { chunk, escape, kebabCase } from 'es-toolkit';

import { getSessionTitle } from '@/domain/sessions/labels';
import type { Route, TrainingSession } from '@/types/records';

import type { RoutePoint } from './route';

const POINTS_PER_CHUNK = 2_000;
// XML 1.0 has no way to write these, not even as character references.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function formatElement(tagName: string, text: string): string {
  const content = escape(text.replace(NON_XML_CHARACTERS, ''));
  return content === '' ? '' : `<${tagName}>${content}</${tagName}>`;
}

function formatPoint(point: RoutePoint, startMs: number): string {
  const [latitude, longitude, elevationM, offsetSec] = point;
  const elevation = elevationM === null ? '' : `<ele>${elevationM}</ele>`;
  const time =
    offsetSec === null
      ? ''
      : `<time>${new Date(startMs + Math.round(offsetSec * 1000)).toISOString()}</time>`;
  // The GPX schema excludes a longitude of 180.
  return `<trkpt lat="${latitude}" lon="${longitude === 180 ? -180 : longitude}">${elevation}${time}</trkpt>\n`;
}

export function getGpxFileName(session: TrainingSession): string {
  return `${session.localDate}-${kebabCase(session.discipline)}.gpx`;
}

/** Passes a GPX 1.1 document to `append` in chunks. */
export function writeGpx(
  session: TrainingSession,
  route: Route,
  append: (text: string) => void,
): void {
  const name = formatElement('name', getSessionTitle(session));
  const description = formatElement('desc', session.notes);
  const type = formatElement('type', session.activityName ?? session.discipline);
  append(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Roundbook" xmlns="http://www.topografix.com/GPX/1/1">
<metadata>${name}${formatElement('time', route.startAt)}</metadata>
<trk>${name}${description}${type}<trkseg>
`);
  const startMs = Date.parse(route.startAt);
  for (const points of chunk(route.points, POINTS_PER_CHUNK)) {
    append(points.map((point) => formatPoint(point, startMs)).join(''));
  }
  append('</trkseg></trk>\n</gpx>\n');
}
