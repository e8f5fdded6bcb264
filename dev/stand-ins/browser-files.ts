import type { FileAccess, OutgoingFile, PickedFile, SystemAccess } from '@/lib/model/services';

function pickFiles(): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          name: file.name,
          byteLength: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        })),
      );
    input.click();
  });
}

function downloadFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** A download takes the place of the share sheet. */
export const browserFiles: FileAccess = {
  pickFiles,
  shareFile: downloadFile,
  shareText: (text) =>
    downloadFile({ name: 'shared-text.txt', mimeType: 'text/plain', content: text }),
  removeTemporaryFiles: () => Promise.resolve(),
};

export const browserSystem: SystemAccess = {
  openSettings: () => Promise.resolve(alert('A phone opens the system settings here.')),
  composeMail: async (draft) => {
    await downloadFile({
      name: 'mail-draft.json',
      mimeType: 'application/json',
      content: JSON.stringify(draft, null, 2),
    });
    return true;
  },
};
