import { markBackedUp } from '../../domain/backupStatus';
import type { FileService } from '../../services/types';
import { writeBackup, type Backup } from '../../transfer/backup';
import type { LibraryStore, Undo } from '../libraryStore';

const JSON_TYPE = 'application/json';

export function transferActions(store: LibraryStore, files: FileService) {
  const fileName = (contents: string, extension: string) =>
    `reelember-${contents}-${store.ruleContext().today}.${extension}`;

  return {
    /** Resolves to false when the viewer cancels the dialog. */
    async saveBackup() {
      const savedAt = store.ruleContext().now;
      const text = writeBackup(store.state.getState().library, savedAt);
      const isSaved = await files.save({
        name: fileName('backup', 'json'),
        mimeType: JSON_TYPE,
        text,
      });
      if (isSaved) {
        await store.apply(library => markBackedUp(library, savedAt));
      }
      return isSaved;
    },

    /** Data that could not be read cannot be put back, so restoring over it has no undo. */
    async restore({ library }: Backup): Promise<Undo | undefined> {
      const wasReadable = store.state.getState().status === 'ready';
      const change = await store.replace(library);
      return wasReadable ? () => store.revert(change) : undefined;
    },

    async exportCsv(contents: 'entries' | 'titles') {
      const { entriesCsv, titlesCsv } =
        await import('../../transfer/csvExport');
      const text = (contents === 'entries' ? entriesCsv : titlesCsv)(
        store.state.getState().library,
      );
      return files.save({
        name: fileName(contents, 'csv'),
        mimeType: 'text/csv',
        text,
      });
    },

    async shareRawData() {
      const text = JSON.stringify(await store.readRaw(), null, 2);
      await files.share({
        name: fileName('raw-data', 'json'),
        mimeType: JSON_TYPE,
        text,
      });
    },
  };
}
