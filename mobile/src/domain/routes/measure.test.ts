import { buildTestSession } from '../../../testing/builders';
import { planRouteAttachment } from './attach';
import { getBoundingRegion } from './bounds';
import { computeElevationProfile } from './elevation';
import { computeSplits, measureRoute } from './measure';

const DEGREES_PER_KM = 1 / 111.19508;

/** Each item is the kilometres north of the equator, the seconds and the elevation. */
function buildPoints(...items) {
  return items.map(([km, offsetSec, elevationM = null]) => [
    km * DEGREES_PER_KM,
    0,
    elevationM,
    offsetSec,
  ]);
}

function listSplitSeconds(...items) {
  const splits = computeSplits(measureRoute(buildPoints(...items)), 1000);
  return splits.map(({ durationSec }) => Math.round(durationSec));
}

test('splits are interpolated between points and end with the remainder', () => {
  expect(listSplitSeconds([0, 0], [1.5, 450], [2.5, 850])).toEqual([300, 350, 200]);
});

test('standing still does not count toward a split', () => {
  expect(listSplitSeconds([0, 0], [0.5, 150], [0.5, 400], [1.01, 553])).toEqual([300]);
});

test('a route without times has no splits', () => {
  expect(listSplitSeconds([0, null], [3, null])).toEqual([]);
});

test('the climb ignores GPS noise', () => {
  const items = [10, 11, 9, 11, 20, 15, 25].map((elevationM, km) => [km, null, elevationM]);
  const profile = computeElevationProfile(measureRoute(buildPoints(...items)));
  expect(profile).toMatchObject({ gainM: 20, lowestM: 9, highestM: 25 });
});

test('a route across the antimeridian has a small region', () => {
  const region = getBoundingRegion([
    { latitude: 0, longitude: 179.5 },
    { latitude: 1, longitude: -179 },
  ]);
  expect(region).toMatchObject({ longitude: -179.75, longitudeDelta: 1.5 });
});

test('attaching a route leaves an entered distance unchanged', () => {
  const session = buildTestSession(undefined, { distanceM: 5000 });
  const route = { id: session.id, startAt: session.startAt, points: buildPoints([0, 0], [4, 900]) };
  expect(planRouteAttachment(session, route)).toMatchObject([{ type: 'route' }]);
});
