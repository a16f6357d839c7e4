import { range } from 'es-toolkit';
import { Gunzip } from 'fflate';

import { forEachInBatches } from '@/domain/collections/batches';
import { decodeText } from '@/domain/text/decode-text';
import type { Route, TrainingSession } from '@/types/records';

import { GpxError } from './gpx-error';
import { parseGpx } from './parse-gpx';

const MAX_SIZE_MB = 20;
const MAX_SIZE_BYTES = MAX_SIZE_MB * 1024 * 1024;
/** Deflate expands up to 1,032 times, so one chunk gives at most about 1 MB. */
const COMPRESSED_CHUNK_BYTES = 1024;
const GZIP_SIGNATURE = [0x1f, 0x8b];

interface GpxFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

function assertGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_SIZE_BYTES) {
    throw new GpxError(`This route is over ${MAX_SIZE_MB} MB. Choose a smaller one.`);
  }
}

/** Counts the output as it grows, because the size in the gzip trailer can be wrong. */
async function decompressGzip(bytes: Uint8Array): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const gunzip = new Gunzip((chunk) => {
    sizeBytes += chunk.length;
    chunks.push(chunk);
  });
  await forEachInBatches(range(0, bytes.length, COMPRESSED_CHUNK_BYTES), (offset) => {
    const endOffset = offset + COMPRESSED_CHUNK_BYTES;
    try {
      gunzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    } catch {
      throw new GpxError('This file is damaged. Export it again.');
    }
    assertGpxSize(sizeBytes);
  });
  const output = new Uint8Array(sizeBytes);
  let outputOffset = 0;
  for (const chunk of chunks) {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  }
  return output;
}

/** Reads a GPX file, gzipped or not, as the route of `session`. Refuses it with a GpxError. */
export async function readGpxFile(
  file: GpxFile,
  session: Pick<TrainingSession, 'id' | 'startAt'>,
): Promise<Route> {
  assertGpxSize(file.sizeBytes);
  const bytes = await file.readBytes();
  const isGzip = GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return parseGpx(await decodeText(isGzip ? await decompressGzip(bytes) : bytes), session);
}
