import { groupInto } from '../../../utils/collections';
import { foldText } from '../../../utils/text';
import { tidyName } from '../cells/texts';
import { inSlices, type Reading } from '../reading';
import type { Form } from '../types';
import {
  EPISODE_WORD,
  joinParts,
  longestPrefix,
  splitName,
} from './episodeNames';

const numbered = (word: string) => `${word} ?\\d+[a-z]?|\\d+\\.?ª? ${word}`;

const SEASON_WORD =
  '(?:season|saison|staffel|temporada|stagione|seizoen|sezon|säsong|sæson|sesong|kausi|シーズン|시즌|' +
  'part|partie|parte|teil|deel|część|kısım|パート|volume|series|collection)';
const SINGLE_SEASON =
  'limited series|mini-?s?série|miniserial|minisarja|mini dizi|リミテッドシリーズ';

const SEASON = new RegExp(
  foldText(`^(?:${numbered(SEASON_WORD)}|第\\d+シリーズ|${SINGLE_SEASON})$`),
);
const EPISODE = new RegExp(`^(?:${numbered(EPISODE_WORD)})$`);
const EPISODE_MARKER = new RegExp(`\\((?:${numbered(EPISODE_WORD)})\\)$`);

/** So many different "Name: Something" titles make Name a series. */
const FEWEST_UNLABELLED_EPISODES = 3;

/** The film or series that one of Netflix's titles belongs to. */
interface Work {
  name: string;
  form: Form;
  /** The name that this episode has where a history takes it for a film with a subtitle. */
  filmName?: string;
}

/** "Dune: Part 2" is a film, so a season counts only if an episode follows it. */
const seasonIndex = (parts: string[]) =>
  parts.findIndex(
    (part, index) =>
      index > 0 && index < parts.length - 1 && SEASON.test(foldText(part)),
  );

const withoutMarker = (name: string) =>
  EPISODE_MARKER.test(foldText(name))
    ? name.slice(0, name.lastIndexOf('('))
    : name;

export const namesASeason = (cell: string) =>
  cell.includes(':') && seasonIndex(splitName(tidyName(cell))) > 0;

/** Tells episodes from films, which takes all of a file's titles together. */
export async function worksOf(
  cells: string[],
  reading: Reading,
): Promise<Map<string, Work>> {
  const works = new Map<string, Work>();
  const labelledSeries = new Set<string>();
  const unlabelled: { cell: string; parts: string[]; isEpisode: boolean }[] =
    [];
  let marksEpisodes = false;

  await inSlices(Array.from(new Set(cells)), reading, cell => {
    const parts = splitName(tidyName(cell));
    const last = foldText(parts[parts.length - 1] ?? '');
    const isMarked = EPISODE_MARKER.test(last);
    marksEpisodes ||= isMarked;
    const season = seasonIndex(parts);
    if (season > 0) {
      const name = joinParts(parts, season);
      labelledSeries.add(name);
      works.set(cell, { name, form: 'series' });
    } else {
      const isEpisode = isMarked || EPISODE.test(last) || parts[0] === '';
      unlabelled.push({
        cell,
        parts,
        isEpisode: isEpisode && parts.length > 1,
      });
    }
  });

  const siblings = groupInto(unlabelled, ({ parts }) =>
    parts.length === 2 ? parts[0] : undefined,
  );
  unlabelled.forEach(({ cell, parts, isEpisode }) => {
    const first = joinParts(parts, 1);
    const whole = joinParts(parts, parts.length);
    const hasSiblings =
      parts.length === 2 &&
      (siblings.get(first)?.length ?? 0) >= FEWEST_UNLABELLED_EPISODES;
    // In a file that marks its episodes, nothing is left to guess.
    const seemsEpisode = !marksEpisodes && (parts.length > 2 || hasSiblings);
    works.set(
      cell,
      isEpisode || seemsEpisode
        ? {
            name:
              longestPrefix(parts, each => labelledSeries.has(each)) ?? first,
            form: 'series',
            filmName: parts.length === 2 ? withoutMarker(whole) : undefined,
          }
        : { name: whole, form: 'film' },
    );
  });
  return works;
}
