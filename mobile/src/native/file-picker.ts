import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/file-picker';

export const filePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    // No type filter: providers report CSV and GPX files under many MIME types.
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
    return (assets ?? []).map(({ name, size, uri }) => {
      const file = new File(uri);
      return { name, sizeBytes: size ?? file.size, readBytes: () => file.bytes() };
    });
  },
};
