import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileAccess } from '@/lib/model/services';

import { deleteTemporaryDirectories, writeOutgoingFile } from './temporary-files';

export const files: FileAccess = {
  async pickFiles() {
    // No type filter: browsers save a diagnostics download as JSON, as text or without a type.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, byteLength: file.size, readBytes: () => file.bytes() };
    });
  },
  async shareFile(file) {
    await shareAsync(writeOutgoingFile(file), { mimeType: file.mimeType, dialogTitle: file.name });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  removeTemporaryFiles: () => Promise.resolve().then(deleteTemporaryDirectories),
};
