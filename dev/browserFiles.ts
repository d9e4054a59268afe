import type { FileService, OutgoingFile } from '../src/services/types';

const DOWNLOAD_GRACE_MS = 60_000;

function download({ name, mimeType, text }: OutgoingFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

/** Uploads and downloads, in place of the phone's file dialogs and share sheet. */
export const browserFiles: FileService = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                size: file.size,
                read: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),

  async save(file) {
    download(file);
    return true;
  },

  share: async file => download(file),

  // A browser keeps no working copies.
  removeCopies: async () => {},
};
