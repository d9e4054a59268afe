import type { FileService } from '../../services/types';
import type { LibraryStore } from '../libraryStore';
import { entryActions } from './entryActions';
import { importActions } from './importActions';
import { settingsActions } from './settingsActions';
import { titleActions } from './titleActions';
import { transferActions } from './transferActions';

/** Everything that a screen can do to the library. Each rejects, and changes nothing, if it cannot be saved. */
export const createActions = (store: LibraryStore, files: FileService) => ({
  ...titleActions(store),
  ...entryActions(store),
  ...settingsActions(store, files),
  ...transferActions(store, files),
  ...importActions(store),
});

export type Actions = ReturnType<typeof createActions>;
