import { withSettings } from '../../domain/library';
import type { PickedFile } from '../../services/types';
import type { ReadOptions } from '../../transfer/import/types';
import type { LibraryStore, Undo } from '../libraryStore';

export const importActions = (store: LibraryStore) => ({
  /** Works out what a file would add, or what must be asked first. Only `write` changes anything. */
  async previewImport(
    file: PickedFile,
    options: Pick<ReadOptions, 'answers' | 'onProgress'>,
  ) {
    // Loaded on first use, so that launch does not pay for the readers and their libraries.
    const { readHistory, mergeHistory, steadyDates } =
      await import('../../transfer/import');
    const context = store.ruleContext();
    const previewed = store.state.getState().library;
    const { localDay, importZones } = steadyDates(
      previewed.settings.importZones,
      context.now,
    );
    const outcome = await readHistory(file, {
      ...options,
      today: context.today,
      localDay,
    });
    if ('question' in outcome) {
      return outcome;
    }
    const { history } = outcome;
    const preview = mergeHistory(previewed, history, context);

    async function write(): Promise<Undo> {
      const change = await store.apply(library => {
        const merged =
          library === previewed
            ? preview
            : mergeHistory(library, history, context);
        return withSettings(merged.library, {
          onboarded: true,
          importZones: importZones(),
        });
      });
      return () => store.revert(change);
    }
    return { summary: preview.summary, write };
  },
});
