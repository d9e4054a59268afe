import { markBackedUp } from '../../domain/backupStatus';
import { withSettings } from '../../domain/library';
import type { FileService, PickedFile } from '../../services/types';
import { writeBackup, type Backup } from '../../transfer/backup';
import type { ReadOptions } from '../../transfer/import/types';
import type { Library } from '../../types/library';
import { localDayReader } from '../../utils/clock';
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

    /** Reads a file and works out what it would add, or what must be asked first. Only `write` changes anything. */
    async previewImport(
      file: PickedFile,
      options: Pick<ReadOptions, 'answers' | 'onProgress'>,
    ) {
      // Loaded on first use, so that launch does not pay for the readers and their libraries.
      const { readHistory, mergeHistory } =
        await import('../../transfer/import');
      const context = store.ruleContext();
      const outcome = await readHistory(file, {
        ...options,
        today: context.today,
        localDay: localDayReader(),
      });
      if ('question' in outcome) {
        return outcome;
      }
      const previewed = store.state.getState().library;
      const merge = (library: Library) =>
        mergeHistory(library, outcome.history, context);
      const preview = merge(previewed);

      async function write(): Promise<Undo> {
        const change = await store.apply(library =>
          withSettings(
            (library === previewed ? preview : merge(library)).library,
            { onboarded: true },
          ),
        );
        return () => store.revert(change);
      }
      return { summary: preview.summary, write };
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
