import {
  addEntry,
  deleteEntry,
  editEntry,
  undeleteEntry,
  type EntryDraft,
} from '../../domain/entries';
import type { LibraryStore, Undo } from '../libraryStore';

export const entryActions = ({ apply }: LibraryStore) => ({
  addEntry: (draft: EntryDraft, stepped?: number) =>
    apply((library, context) => addEntry(library, draft, context, stepped)),

  editEntry: (id: string, draft: EntryDraft) =>
    apply((library, context) => editEntry(library, id, draft, context)),

  async deleteEntry(id: string): Promise<Undo> {
    const deletion = await apply((library, { now }) =>
      deleteEntry(library, id, now),
    );
    return () =>
      apply((library, { now }) => undeleteEntry(library, id, deletion, now));
  },
});
