import { GENRE_IDS, type GenreId } from '../../../constants/genres';
import { KIND_IDS, type Kind } from '../../../constants/kinds';
import { MOOD_STEPS, MOODS } from '../../../constants/moods';
import { STATUS_IDS, type Status } from '../../../constants/statuses';
import type { Tally } from '../reading';
import { vocabulary } from './texts';

// IMDb writes genres in the account's language.
const GENRE_WORDS: Record<GenreId, string> = {
  action: 'azione, acción, ação',
  animation: 'animazione, animación, animação',
  comedy: 'commedia, comedia, comédie, Komödie',
  crime: 'poliziesco, crimen, policier, policial, Krimi',
  documentary: 'documentario, documental, documentaire, Dokumentarfilm',
  drama: 'drammatico, dramma, drame',
  family: 'per famiglie, familia, familiar, famille, familial, Familie',
  fantasy: 'fantastico, fantasía, fantastique',
  horror: 'orrore, terror, horreur',
  romance: 'sentimentale, romantico, romantique, Liebesfilm',
  'sci-fi': 'science fiction, fantascienza, ciencia ficción, ficção científica',
  thriller: 'suspense',
  history: 'storico, historia, historique, histoire, Geschichte',
  music: 'musical, musica, musique, Musik',
};

const KIND_WORDS: Record<Kind, string> = {
  film: 'movie, feature',
  series: 'TV, show, TV show, TV series, mini-series',
  documentary: 'doc',
  anime: 'anime series',
  short: 'short film',
};

// The app has no "on hold"; a paused series is still being watched.
const STATUS_WORDS: Record<Status, string> = {
  queued:
    'plan to watch, to watch, want to watch, watchlist, unwatched, no, false',
  watching: 'on hold, in progress, started',
  watched: 'completed, finished, seen, done, yes, true, x',
  dropped: 'abandoned',
};

const withWords =
  <Id extends string>(words: Record<Id, string>) =>
  (id: Id) => [id, ...words[id].split(',')];

const genreOf = vocabulary(GENRE_IDS, withWords(GENRE_WORDS));
const statusOf = vocabulary(STATUS_IDS, withWords(STATUS_WORDS));

const wordReader =
  <Value>(valueOf: (text: string) => Value | undefined, reason: string) =>
  (cell: string, tally: Tally) =>
    cell === '' ? undefined : (valueOf(cell) ?? tally.skip(reason));

const readGenre = wordReader(genreOf, 'Genres without a tag in Reelember');

export const readStatus = wordReader(statusOf, 'Unknown statuses');

export const readKind = wordReader(
  vocabulary(KIND_IDS, withWords(KIND_WORDS)),
  'Unknown kinds',
);

export const readMood = wordReader(
  vocabulary(MOOD_STEPS, step => [MOODS[step].label, String(step)]),
  'Unknown moods',
);

export function readGenres(cell: string, tally: Tally): GenreId[] {
  const genres = cell
    .split(/[,;/|]/)
    .flatMap(word => readGenre(word.trim(), tally) ?? []);
  return Array.from(new Set(genres));
}
