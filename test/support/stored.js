import { createRepository } from '../../src/storage/repository';
import { createActions } from '../../src/store/actions';
import { createLibraryStore } from '../../src/store/libraryStore';
import { context } from './builders';
import { createMemoryStorage } from './memoryStorage';

export async function storageWith(library) {
  const storage = createMemoryStorage();
  await createRepository(storage).save(library);
  storage.writes.length = 0;
  return storage;
}

export const storedTexts = async library =>
  Object.fromEntries((await storageWith(library)).values);

/** Launches the app's store and actions on this storage. */
export async function launch(
  storage,
  { files, ruleContext = () => context, onBadgesEarned } = {},
) {
  const store = createLibraryStore({
    repository: createRepository(storage),
    ruleContext,
    onBadgesEarned,
  });
  await store.load();
  return {
    ...createActions(store, { removeCopies: async () => {}, ...files }),
    storage,
    store,
    get library() {
      return store.state.getState().library;
    },
    title({ id }) {
      return this.library.titles.find(title => title.id === id);
    },
  };
}

export const launchWith = async (library, options) =>
  launch(await storageWith(library), options);
