import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRepository } from '../src/storage/repository';
import { currentDay } from '../src/utils/clock';

const USUAL_DEMO_ENTRIES = 300;

/** The everyday store or, for `?demo=N`, a store of its own that starts with N entries. */
export async function openRepository(demo: string | null) {
  if (demo === null) {
    return createRepository(createAsyncStorage('reelember'));
  }
  const entries = /^\d{1,6}$/.test(demo) ? Number(demo) : USUAL_DEMO_ENTRIES;
  const name = `reelember-demo-${entries}`;
  const repository = createRepository(createAsyncStorage(name));
  // Filled once, so that an erased demo stays erased.
  if (!window.localStorage.getItem(name)) {
    const { demoLibrary } = await import('./demo/demoLibrary');
    await repository.save(demoLibrary({ entries, today: currentDay() }));
    window.localStorage.setItem(name, 'filled');
  }
  return repository;
}
