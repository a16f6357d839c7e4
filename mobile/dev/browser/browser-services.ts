import { getDocumentAsync } from 'expo-document-picker';

import type { Services } from '@/services/services';

/** The browser's counterparts of the phone's network state, file picker and share sheet. */
export const browserServices: Pick<
  Services,
  'connectivity' | 'filePicker' | 'fileSharing' | 'haptics'
> = {
  connectivity: {
    subscribe(listener) {
      const controller = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(navigator.onLine), controller);
      }
      listener(navigator.onLine);
      return () => controller.abort();
    },
  },

  filePicker: {
    async pickFiles({ allowsMultiple }) {
      const { output } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
      return Array.from(output ?? [], (file) => ({
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }));
    },
  },

  fileSharing: {
    async shareFile(_userId, { name, mimeType, writeContent }) {
      const parts: string[] = [];
      await writeContent((text) => parts.push(text));
      const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    // Downloads belong to the browser.
    deleteSharedFiles: async () => undefined,
  },

  haptics: { play: () => undefined },
};
