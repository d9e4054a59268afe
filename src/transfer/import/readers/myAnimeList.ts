import { watchDateReader } from '../cells/dates';
import { readEpisodes, readProgress, readStars } from '../cells/numbers';
import { keyword, readNote } from '../cells/texts';
import { readStatus } from '../cells/words';
import { addViewing, titleFor, UNDATED_WATCHES } from '../collect';
import { textOf, type Part } from '../files/part';
import { idMarks } from '../marks';
import { during, inSlices, type Reading } from '../reading';
import type { Form } from '../types';
import { animeIn } from './myAnimeListXml';

// The other types, such as OVA and Special, can be either.
const FORMS = new Map<string, Form>([
  ['tv', 'series'],
  ['movie', 'film'],
]);

const PARTLY_UNKNOWN_DATE = /^0000|-00/;

export async function readMyAnimeList(
  part: Part,
  reading: Reading,
): Promise<string | undefined> {
  const list = await animeIn(textOf(part), during(reading, 0, 0.9));
  if (!list) {
    return undefined;
  }
  const readDate = watchDateReader(
    { allCells: () => list.map(anime => anime.my_finish_date ?? '') },
    reading,
  );
  await inSlices(list, during(reading, 0.9, 1), anime => {
    const field = (name: string) => anime[name]?.trim() ?? '';
    const title = titleFor(
      {
        name: field('series_title'),
        form: FORMS.get(keyword(field('series_type'))),
        ids: idMarks('mal', field('series_animedb_id')),
      },
      reading,
    );
    if (!title) {
      return;
    }
    const progress = readProgress(field('my_watched_episodes'), reading);
    title.kind = 'anime';
    title.status =
      readStatus(field('my_status'), reading) ??
      (progress ? 'watching' : 'queued');
    title.episodesTotal = readEpisodes(field('series_episodes'), reading);
    // Many people mark a series completed without counting its episodes.
    title.episodesWatched =
      title.status === 'watched' ? (title.episodesTotal ?? progress) : progress;
    title.rating = readStars(field('my_score'), 10, reading);

    const finished = field('my_finish_date');
    addViewing(title, {
      date: PARTLY_UNKNOWN_DATE.test(finished) ? undefined : readDate(finished),
      note: readNote(field('my_comments')),
    });
    reading.skip(
      UNDATED_WATCHES,
      readProgress(field('my_times_watched'), reading) ?? 0,
    );
    if (field('my_tags')) {
      reading.skip('Tags');
    }
  });
  return 'MyAnimeList';
}
