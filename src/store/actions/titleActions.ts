import type { Status } from '../../constants/statuses';
import { getTitle, withTitle } from '../../domain/library';
import {
  markWatched,
  stepEpisodes,
  withStandingOf,
  withStatus,
} from '../../domain/progress';
import { knownSpelling } from '../../domain/recommenders';
import {
  addTitles,
  addToQueue,
  deleteTitle,
  editTitle,
  restartTitle,
  type TitleFacts,
} from '../../domain/titles';
import type { Library, Title } from '../../types/library';
import type { LibraryStore, Undo } from '../libraryStore';

type TitleRule = (title: Title, now: string, library: Library) => Title;

const withKnownRecommender = (
  library: Library,
  facts: TitleFacts,
  id?: string,
): TitleFacts => ({
  ...facts,
  recommendedBy: knownSpelling(library.titles, facts.recommendedBy, id),
});

export function titleActions({ apply }: LibraryStore) {
  const change = (id: string, rule: TitleRule) =>
    apply((library, { now }) =>
      withTitle(library, rule(getTitle(library, id), now, library)),
    );

  async function swipe(id: string, rule: TitleRule): Promise<Undo> {
    const { before, after } = await change(id, rule);
    return () =>
      change(id, title =>
        title === getTitle(after, id)
          ? getTitle(before, id)
          : withStandingOf(getTitle(before, id), title),
      );
  }

  return {
    addTitles: (list: readonly TitleFacts[]) =>
      apply((library, context) =>
        addTitles(
          library,
          list.map(facts => withKnownRecommender(library, facts)),
          context,
        ),
      ),
    editTitle: (id: string, facts: TitleFacts) =>
      change(id, (title, now, library) =>
        editTitle(title, withKnownRecommender(library, facts, id), now),
      ),
    deleteTitle: (id: string, entries: 'keep' | 'delete') =>
      apply(library => deleteTitle(library, id, entries)),
    setStatus: (id: string, status: Status) =>
      change(id, (title, now) => withStatus(title, status, now)),
    markWatched: (id: string) => swipe(id, markWatched),
    drop: (id: string) =>
      swipe(id, (title, now) => withStatus(title, 'dropped', now)),
    addToQueue: (id: string) => change(id, addToQueue),
    restartTitle: (id: string) =>
      apply((library, { now }) => restartTitle(library, id, now)),

    /** Resolves to how far progress really moved. */
    async stepEpisodes(id: string, count: number) {
      const { before, after } = await change(id, (title, now) =>
        stepEpisodes(title, count, now),
      );
      return (
        getTitle(after, id).episodesWatched -
        getTitle(before, id).episodesWatched
      );
    },
  };
}
