import type { GenreId } from '../../../constants/genres';
import type { Kind } from '../../../constants/kinds';
import { readMinutes, readStars, readYear } from '../cells/numbers';
import { keyword, readNote, readPeople, tidyName } from '../cells/texts';
import { readGenres } from '../cells/words';
import { addNote, titleFor } from '../collect';
import type { Table, TableReader } from '../files/table';
import { idMarks } from '../marks';
import { during, inSlices, type Reading } from '../reading';
import { EPISODE_WORD } from './episodeNames';
import { foldEpisodes, type Episode } from './imdbEpisodes';

// Types come in the account's language. The first match counts.
const TYPES = [
  ['unwatchable', /game|gioco|juego|jeuvideo|videospiel|podcast/],
  ['episode', new RegExp(EPISODE_WORD)],
  ['series', /seri/],
  ['short', /short|corto|court|curta|kurz/],
  ['film', /movie|film|pelicula|video|special/],
] as const;

type Type = (typeof TYPES)[number][0] | undefined;

function typeOf(cell: string): Type {
  const word = keyword(cell);
  return TYPES.find(([, pattern]) => pattern.test(word))?.[0];
}

function kindOf(type: Type, genres: GenreId[]): Kind {
  if (type === 'series' || type === 'short') {
    return type;
  }
  return genres.includes('documentary') ? 'documentary' : 'film';
}

/** Above this, a series' runtime is that of its whole run. */
const LONGEST_EPISODE_MINUTES = 100;

async function read(table: Table, reading: Reading): Promise<void> {
  const id = table.column('Const');
  const name = table.column('Title');
  const titleType = table.column('Title Type');
  const year = table.column('Year');
  const rating = table.column('Your Rating', 'You rated');
  const runtime = table.column('Runtime (mins)');
  const genres = table.column('Genres');
  const directors = table.column('Directors');
  const description = table.column('Description');
  const isRatingsFile = !table.header.has('Position');
  const episodes: Episode[] = [];

  await inSlices(table.rows, during(reading, 0, 0.8), row => {
    const type = typeOf(titleType(row));
    if (type === 'unwatchable') {
      reading.skip('Games and podcasts');
      return;
    }
    const stars = readStars(rating(row), 10, reading);
    const note = readNote(description(row));
    const named = {
      name: tidyName(name(row)),
      year: readYear(year(row), reading),
    };
    if (type === 'episode') {
      episodes.push({ ...named, isRated: stars !== undefined, note });
      return;
    }
    const title = titleFor(
      {
        ...named,
        form: type && (type === 'series' ? 'series' : 'film'),
        ids: idMarks('imdb', id(row)),
      },
      reading,
    );
    if (!title) {
      return;
    }
    title.genres = readGenres(genres(row), reading);
    title.kind = kindOf(type, title.genres);
    title.director = readPeople(directors(row), reading);
    title.rating ??= stars;
    if (rating(row) !== '' || isRatingsFile) {
      title.status = 'watched';
    }
    addNote(title, note);
    const minutes = readMinutes(runtime(row), reading);
    if (type !== 'series') {
      title.runtimeMin = minutes;
    } else if (minutes !== undefined && minutes > LONGEST_EPISODE_MINUTES) {
      reading.skip('Running times of a whole series');
    } else {
      title.episodeMin = minutes;
    }
  });
  await foldEpisodes(episodes, during(reading, 0.8, 1));
}

/** Ratings, the watchlist or a list. IMDb knows no watch dates, so it gives no watches. */
export const imdb: TableReader = {
  source: 'IMDb',
  knowsHeader: header => header.has('Const', 'Title'),
  read,
};
