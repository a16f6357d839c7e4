import { type ProgressListener, yieldToEventLoop } from '../batches';
import { ImportError } from '../import-error';

const BYTES_PER_CHUNK = 256 * 1024;

/** Decodes in chunks, because Expo implements `TextDecoder` in JavaScript. Drops a BOM. */
export async function decodeText(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    const endOffset = offset + BYTES_PER_CHUNK;
    onProgress?.(offset / bytes.length);
    await yieldToEventLoop();
    try {
      parts.push(
        decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }),
      );
    } catch {
      throw new ImportError(
        "This file isn't UTF-8 text. Choose the CSV as the app exported it, or save it as “CSV UTF-8”.",
      );
    }
  }
  return parts.join('');
}
