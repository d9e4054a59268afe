import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { EMPTY_LIBRARY } from '../domain/library';
import { settle } from '../domain/settle';
import type { LibraryRepository } from '../storage/types';
import type { Badge, Change, Library, RuleContext } from '../types/library';
import { explain, ViewerError } from '../utils/ViewerError';

interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  library: Library;
  /** Why the library is not open. */
  failure?: string;
}

interface Dependencies {
  repository: LibraryRepository;
  ruleContext: () => RuleContext;
  onBadgesEarned?: (badges: readonly Badge[]) => void;
}

type Rule = (library: Library, context: RuleContext) => Library;

/** Holds the library. Changes run one at a time, and each is published only once it is stored. */
export function createLibraryStore({
  repository,
  ruleContext,
  onBadgesEarned,
}: Dependencies) {
  const state = createStore<LibraryState>(() => ({
    status: 'loading',
    library: EMPTY_LIBRARY,
  }));
  const mutex = new Mutex();
  const publish = (library: Library) =>
    state.setState({ status: 'ready', library }, true);

  const fail = (failure: string) =>
    state.setState({ status: 'failed', library: EMPTY_LIBRARY, failure });

  return {
    state,
    ruleContext,
    fail,

    load: () =>
      mutex.runExclusive(async () => {
        try {
          publish((await repository.load()) ?? EMPTY_LIBRARY);
        } catch (error) {
          fail(explain(error, 'This phone’s storage could not be read.'));
        }
      }),

    apply: (rule: Rule): Promise<Change> =>
      mutex.runExclusive(async () => {
        const { status, library: before } = state.getState();
        if (status !== 'ready') {
          throw new Error('A library that is not open cannot be changed.');
        }
        const context = ruleContext();
        const after = settle(rule(before, context), context);
        await repository.save(after);
        publish(after);
        if (after.badges.length > before.badges.length) {
          onBadgesEarned?.(after.badges.slice(before.badges.length));
        }
        return { before, after };
      }),

    /** Stores exactly this library, also over one that could not be read. */
    replace: (after: Library): Promise<Change> =>
      mutex.runExclusive(async () => {
        const before = state.getState().library;
        await repository.save(after);
        publish(after);
        return { before, after };
      }),

    /** Puts back the whole library from before a change, unless that would lose a later one. */
    revert: ({ before, after }: Change) =>
      mutex.runExclusive(async () => {
        if (state.getState().library !== after) {
          throw new ViewerError(
            'Your library has changed since, so this can no longer be undone',
          );
        }
        await repository.save(before);
        publish(before);
      }),

    erase: () =>
      mutex.runExclusive(async () => {
        await repository.erase();
        publish(EMPTY_LIBRARY);
      }),

    readRaw: () => mutex.runExclusive(() => repository.readRaw()),
  };
}

export type LibraryStore = ReturnType<typeof createLibraryStore>;

/** Takes a change back. */
export type Undo = () => Promise<unknown>;
