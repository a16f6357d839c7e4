import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@/services/file-picker';

/** `uri` is the picker's copy in the cache directory, which would outlive the account. */
function wrapAsset({ name, size, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  function discard(): void {
    if (file.exists) file.delete();
  }
  return {
    name,
    sizeBytes: size ?? file.size,
    readBytes: () => file.bytes().finally(discard),
    discard,
  };
}

export const filePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    // No type filter: providers report CSV and GPX files under many MIME types.
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(wrapAsset);
  },
};
