import { GENRE_LABELS } from '../../constants/genres';
import { KINDS } from '../../constants/kinds';
import { hasEpisodes } from '../../domain/progress';
import type { Title } from '../../types/library';
import {
  formatMinutes,
  formatShare,
  joinFacts,
  plural,
} from '../../utils/format';

export const briefFacts = ({ kind, director, year }: Title) =>
  joinFacts(KINDS[kind].label, director, year);

export const allFacts = (title: Title) =>
  joinFacts(
    briefFacts(title),
    title.runtimeMin && formatMinutes(title.runtimeMin),
    hasEpisodes(title.kind) &&
      title.episodeMin &&
      `${formatMinutes(title.episodeMin)} per episode`,
    title.genres.map(genre => GENRE_LABELS[genre]).join(', '),
  );

/** "6 of 10" or, with no total, "6 episodes". */
export const episodeCount = ({ episodesWatched, episodesTotal }: Title) =>
  episodesTotal === undefined
    ? plural(episodesWatched, 'episode')
    : formatShare(episodesWatched, episodesTotal);
