import { gzipSync } from 'node:zlib';

import { range } from 'es-toolkit';

import { buildTestSession } from '../../../testing/builders';
import { buildPickedFile } from '../../../testing/import-files';
import { readGpxFile } from './read-gpx-file';

const POINTS = range(5_000).map((index) => `<trkpt lat="1" lon="${index / 100}"/>`);
const GZIP_BYTES = gzipSync(`<gpx><trk><trkseg>${POINTS.join('')}</trkseg></trk></gpx>`);
const OVERSIZED_BYTE_COUNT = 21 * 1024 * 1024;

function readRoute(content) {
  return readGpxFile(buildPickedFile(content, 'route.gpx'), buildTestSession());
}

test('a gzipped file is recognised by its content', async () => {
  expect((await readRoute(GZIP_BYTES)).points).toHaveLength(POINTS.length);
});

test('a truncated gzip file is refused as damaged', async () => {
  await expect(readRoute(GZIP_BYTES.subarray(0, 3_000))).rejects.toThrow(/damaged/);
});

test('a file that expands beyond 20 MB is refused, whatever size its trailer states', async () => {
  const bytes = gzipSync(Buffer.alloc(OVERSIZED_BYTE_COUNT));
  bytes.writeUInt32LE(100, bytes.length - 4);
  await expect(readRoute(bytes)).rejects.toThrow(/over 20 MB/);
});

test('a file over 20 MB is refused before it is read', async () => {
  const file = { sizeBytes: OVERSIZED_BYTE_COUNT, readBytes: jest.fn() };
  await expect(readGpxFile(file, buildTestSession())).rejects.toThrow(/over 20 MB/);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['waypoints', '<wpt lat="1" lon="2"/>'.repeat(50_000)],
  ['an open comment', `<!--${'<trkpt lat="1" lon="2"/>'.repeat(50_000)}`],
])('a megabyte of %s is refused without being parsed', async (_name, content) => {
  await expect(readRoute(`<gpx>${content}</gpx>`)).rejects.toThrow(/Couldn't find a route/);
});
