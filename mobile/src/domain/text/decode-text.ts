import { range } from 'es-toolkit';

import { forEachInBatches, type ProgressListener } from '@/domain/collections/batches';

const BYTES_PER_CHUNK = 64 * 1024;

interface DecodeOptions {
  /** Rejects for bytes that are not UTF-8. Otherwise they become U+FFFD. */
  isStrict?: boolean;
  onProgress?: ProgressListener;
}

/** Decodes UTF-8 in chunks, because Expo implements `TextDecoder` in JavaScript. Drops a BOM. */
export async function decodeText(
  bytes: Uint8Array,
  { isStrict = false, onProgress }: DecodeOptions = {},
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: isStrict });
  const parts: string[] = [];
  await forEachInBatches(range(0, bytes.length, BYTES_PER_CHUNK), (offset) => {
    const endOffset = offset + BYTES_PER_CHUNK;
    onProgress?.(offset / bytes.length);
    parts.push(
      decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }),
    );
  });
  return parts.join('');
}
