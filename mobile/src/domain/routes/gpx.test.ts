import { range } from 'es-toolkit';

import { buildTestSession } from '../../../testing/builders';
import { GpxError } from './gpx-error';
import { parseGpx } from './parse-gpx';
import { buildRoute } from './route';
import { writeGpx } from './write-gpx';

const session = buildTestSession(undefined, { discipline: 'running' });
const POINT = '<trkpt lat="1" lon="2"/>';

function wrapTrack(points) {
  return `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;
}

function serializeGpx(exportedSession, route) {
  const chunks = [];
  writeGpx(exportedSession, route, (text) => chunks.push(text));
  return chunks.join('');
}

test('points of all tracks and segments are read, with times relative to the first', async () => {
  const text = `\ufeff<?xml version="1.0"?><g:gpx xmlns:g="http://www.topografix.com/GPX/1/1">
    <g:trk><g:trkseg><g:trkpt lat="51.5" lon="-0.1">
      <g:ele>12.34</g:ele><g:time>2026-06-01T08:00:00+01:00</g:time>
    </g:trkpt></g:trkseg><g:trkseg/></g:trk>
    <g:trk><g:trkseg><g:trkpt lon='0' lat='51.6'>
      <g:time>2026-06-01T07:00:30.5</g:time>
    </g:trkpt></g:trkseg></g:trk></g:gpx>`;
  expect(await parseGpx(text, session)).toEqual({
    id: session.id,
    startAt: '2026-06-01T07:00:00.000Z',
    points: [
      [51.5, -0.1, 12.3, 0],
      [51.6, 0, null, 30.5],
    ],
  });
});

test('a planned route without times starts with its session', async () => {
  const text = '<gpx><rte><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte></gpx>';
  expect(await parseGpx(text, session)).toMatchObject({
    startAt: session.startAt,
    points: { length: 2 },
  });
});

test('invalid positions are dropped, and invalid elevations and times become null', async () => {
  const points = `<trkpt lat="91" lon="0"/><trkpt lat="" lon="x"/><trkpt/>${POINT}
    <trkpt lat="1" lon="2"><ele>99999</ele><time>2026-13-45T00:00:00Z</time></trkpt>`;
  expect((await parseGpx(wrapTrack(points), session)).points).toEqual([
    [1, 2, null, null],
    [1, 2, null, null],
  ]);
});

test.each([
  ['an empty file', ''],
  ['a CSV file', 'Date,Distance\n2026-01-01,5'],
  ['another XML format', '<kml><Document/></kml>'],
  ['a truncated file', wrapTrack(POINT + POINT).slice(0, -10)],
  ['a file without a track', '<gpx></gpx>'],
  ['a single point', wrapTrack(POINT)],
])('%s is refused', async (_name, text) => {
  await expect(parseGpx(text, session)).rejects.toThrow(GpxError);
});

describe('a file that is parsed in several parts', () => {
  const longitudes = range(3_000).map((index) => index / 100);

  function buildPoints(tagName) {
    return longitudes.map((lon) => `<${tagName} lat="1" lon="${lon}"></${tagName}>`).join('');
  }

  test.each([
    ['a track', wrapTrack(buildPoints('trkpt'))],
    ['a planned route', `<gpx><rte>${buildPoints('rtept')}</rte></gpx>`],
    ['a prefix', `<g:gpx><g:trk><g:trkseg>${buildPoints('g:trkpt')}</g:trkseg></g:trk></g:gpx>`],
    [
      'many segments',
      wrapTrack(buildPoints('trkpt').replaceAll('</trkpt>', '$&</trkseg><trkseg>')),
    ],
    ['points in a comment', wrapTrack(`<!--${POINT.repeat(3_000)}-->${buildPoints('trkpt')}`)],
  ])('keeps every point in order, with %s', async (_name, text) => {
    const { points } = await parseGpx(text, session);
    expect(points.map(([, longitude]) => longitude)).toEqual(longitudes);
  });

  test('is refused when it is truncated', async () => {
    const text = wrapTrack(buildPoints('trkpt')).slice(0, -1_000);
    await expect(parseGpx(text, session)).rejects.toThrow(GpxError);
  });
});

test('a track over 50,000 points is thinned and keeps both ends', () => {
  const track = range(120_001).map((index) => ({
    latitude: index / 10_000,
    longitude: 0,
    elevationM: null,
    timestampMs: null,
  }));
  const { points } = buildRoute(session, track);
  expect([points.length, points[0][0], points.at(-1)[0]]).toEqual([50_000, 0, 12]);
});

test('an exported route reads back unchanged', async () => {
  const points = [
    [0.000001, -179.999999, -12.5, 0],
    [-33.9, 151.2, null, 1.25],
    [10, 20, 0, null],
  ];
  const route = { id: session.id, startAt: session.startAt, points };
  expect(await parseGpx(serializeGpx(session, route), session)).toEqual(route);
});

test('exported text is escaped and has no character that XML forbids', async () => {
  const route = await parseGpx(wrapTrack(POINT + POINT), session);
  const text = serializeGpx({ ...session, notes: 'A\u0008 <b> & 🥊' }, route);
  expect(text).toContain('<desc>A &lt;b&gt; &amp; 🥊</desc>');
});
