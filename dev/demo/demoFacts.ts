import { GENRE_IDS } from '../../src/constants/genres';
import type { Kind } from '../../src/constants/kinds';
import { hasEpisodes } from '../../src/domain/progress';
import type { TitleFacts } from '../../src/domain/titles';
import { between, oneOf, type Random } from './random';
import {
  DIRECTORS,
  ENDINGS,
  NOUNS,
  OPENINGS,
  RECOMMENDERS,
  REMARKS,
} from './words';

const KIND_MIX: Kind[] = [
  'film',
  'film',
  'film',
  'film',
  'series',
  'series',
  'series',
  'documentary',
  'anime',
  'short',
];

function unusedName(random: Random, used: Set<string>): string {
  let name = `${oneOf(random, OPENINGS)} ${oneOf(random, NOUNS)}`;
  while (used.has(name)) {
    name += ` ${oneOf(random, ENDINGS)}`;
  }
  used.add(name);
  return name;
}

export function demoFacts(random: Random, usedNames: Set<string>): TitleFacts {
  const kind = oneOf(random, KIND_MIX);
  const isTip = random() < 0.4;
  return {
    name: unusedName(random, usedNames),
    kind,
    director: oneOf(random, DIRECTORS),
    year: between(random, 1968, 2025),
    genres: [
      ...new Set(
        Array.from({ length: between(random, 1, 3) }, () =>
          oneOf(random, GENRE_IDS),
        ),
      ),
    ],
    ...(hasEpisodes(kind)
      ? {
          episodesTotal: oneOf(random, [6, 8, 10, 12, 16, 24]),
          episodeMin: kind === 'anime' ? 24 : between(random, 28, 55),
        }
      : {
          runtimeMin:
            kind === 'short'
              ? between(random, 6, 28)
              : between(random, 82, 150),
        }),
    recommendedBy: isTip ? oneOf(random, RECOMMENDERS) : undefined,
    note:
      isTip && random() < 0.5
        ? 'Go in knowing nothing, and stay for the credits.'
        : undefined,
  };
}

/** About 150 characters on average, and now and then none. */
export const demoNote = (random: Random) =>
  [
    ...new Set(
      Array.from({ length: between(random, 0, 9) }, () =>
        oneOf(random, REMARKS),
      ),
    ),
  ].join(' ');
