import type { Library, Title } from '../types/library';
import { flatten, groupInto } from '../utils/collections';
import { memoize } from '../utils/memoize';
import { mean } from '../utils/numbers';
import { compareText, nameKey, tidySpaces } from '../utils/text';
import { ownRatings } from './ratings';

const SUGGESTIONS = 6;

export interface Recommender {
  name: string;
  tips: number;
  watched: number;
  /** Each rated title counts once, however many entries it has. */
  average: number | undefined;
}

/** Everyone who has recommended something, under the spelling first used for them. */
const peopleOf = memoize((titles: readonly Title[]) => {
  const spellings = [...groupInto(titles, title => title.recommendedBy)];
  return [...groupInto(spellings, ([name]) => nameKey(name))].map(
    ([key, same]) => ({
      key,
      name: same[0][0],
      tips: flatten(same.map(([, tips]) => tips)),
    }),
  );
});

export function tipsFrom(titles: readonly Title[], name: string): Title[] {
  const key = nameKey(name);
  return peopleOf(titles).find(person => person.key === key)?.tips ?? [];
}

/** The spelling that other titles already use for this person, if any does. */
export function knownSpelling(
  titles: readonly Title[],
  typed: string | undefined,
  exceptTitleId?: string,
) {
  return (
    typed &&
    (tipsFrom(titles, typed).find(title => title.id !== exceptTitleId)
      ?.recommendedBy ??
      tidySpaces(typed))
  );
}

export function suggestRecommenders(
  titles: readonly Title[],
  typed: string,
): string[] {
  const wanted = nameKey(typed);
  return peopleOf(titles)
    .filter(({ key, name }) => key.includes(wanted) && name !== typed)
    .sort((a, b) => b.tips.length - a.tips.length)
    .slice(0, SUGGESTIONS)
    .map(person => person.name);
}

/** Best average first, then most tips. */
export function rankRecommenders(library: Library): Recommender[] {
  const people = peopleOf(library.titles);
  const ratingOf = ownRatings(
    library,
    flatten(people.map(person => person.tips)),
  );
  return people
    .map(({ name, tips }) => ({
      name,
      tips: tips.length,
      watched: tips.filter(title => title.status === 'watched').length,
      average: mean(tips.map(ratingOf).filter(rating => rating !== undefined)),
    }))
    .sort(
      (a, b) =>
        (b.average ?? 0) - (a.average ?? 0) ||
        b.tips - a.tips ||
        compareText(a.name, b.name),
    );
}
