import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing, SharedFile } from '@/services/file-sharing';

function getExportDirectory(userId: string): Directory {
  return new Directory(Paths.cache, 'exports', userId);
}

/** On iOS, `File.write` appends with a call that raises a fatal exception on a full disk. */
async function writeFile(file: File, writeContent: SharedFile['writeContent']): Promise<void> {
  const encoder = new TextEncoder();
  const handle = file.open();
  try {
    await writeContent((text) => handle.writeBytes(encoder.encode(text)));
  } finally {
    handle.close();
  }
}

export const fileSharing: FileSharing = {
  async shareFile(userId, { name, mimeType, typeIdentifier, writeContent }) {
    const file = new File(getExportDirectory(userId), name);
    file.create({ intermediates: true, overwrite: true });
    try {
      await writeFile(file, writeContent);
    } catch (error) {
      // A partial file would keep the space whose lack may have caused the failure.
      if (file.exists) file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType, UTI: typeIdentifier, dialogTitle: name });
  },

  async deleteSharedFiles(userId) {
    const directory = getExportDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
