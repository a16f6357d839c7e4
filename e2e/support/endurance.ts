import { buildUpsert } from '@/domain/records/changes';
import { buildRoute } from '@/domain/routes/route';

import { generateTrack } from '../../mobile/dev/generate-track';
import { buildTestSession, TODAY } from '../../mobile/testing/builders';

/** A 5 km run of 25 minutes. */
export function buildRun(date = TODAY, overrides = {}) {
  return buildTestSession(date, {
    discipline: 'running',
    durationMin: 25,
    distanceM: 5000,
    ...overrides,
  });
}

export function buildRouteOf(session, pointCount = 200) {
  const startMs = Date.parse(session.startAt);
  const timeRange = { startMs, endMs: startMs + session.durationMin * 60_000 };
  return buildRoute(session, generateTrack(timeRange, session.distanceM, 0, pointCount));
}

export function buildSessionChanges(...sessions) {
  return sessions.map((session) => buildUpsert('session', session));
}

export async function attachGpx(phone, text) {
  await phone.tap('More actions');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Attach GPX route');
  const file = { name: 'route.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

/** Adds a workout to the fake health store and runs the background task. */
export async function deliverWorkout(phone, workout) {
  await phone.page.evaluate((fields) => {
    globalThis.fakes.healthStore.addWorkout(fields);
    return globalThis.fakes.healthStore.runBackgroundTask();
  }, workout);
}

export async function revokeHealthPermission(phone) {
  await phone.page.evaluate(() => {
    globalThis.fakes.healthStore.setAllowed(false);
    return globalThis.fakes.healthStore.runBackgroundTask();
  });
}
