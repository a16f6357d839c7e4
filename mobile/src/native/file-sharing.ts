import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/file-sharing';

function getExportDirectory(userId: string): Directory {
  return new Directory(Paths.cache, 'exports', userId);
}

export const fileSharing: FileSharing = {
  async shareFile(userId, { name, mimeType, typeIdentifier, writeContent }) {
    const file = new File(getExportDirectory(userId), name);
    file.create({ intermediates: true, overwrite: true });
    try {
      await writeContent((text) => file.write(text, { append: true }));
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
