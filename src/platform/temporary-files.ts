import { Directory, File, Paths } from 'expo-file-system';

import type { OutgoingFile } from '@/lib/model/services';

const OUTGOING_DIRECTORY_NAME = 'Outgoing';
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Returns the file's URI. The receiving app may read it long after the share sheet has closed. */
export function writeOutgoingFile({ name, content }: OutgoingFile): string {
  const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, name.replace(/[^\w.-]+/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export function deleteTemporaryDirectories(): void {
  for (const name of [OUTGOING_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
