import { demoLibrary } from '../../../dev/demo/demoLibrary';
import { GENRE_IDS } from '../../../src/constants/genres';
import { settle } from '../../../src/domain/settle';
import {
  aLibrary,
  anEntry,
  aSeries,
  aTitle,
  context,
  TODAY,
} from '../../support/builders';
import { shiftDay } from '../../support/recount';

const stretched = (text, length) =>
  text.repeat(length).slice(0, length - 1) + '.';

function extremeLibrary() {
  const name = stretched(
    'The Extraordinarily Long Voyage of the Salt Road ',
    200,
  );
  const note = stretched('The ferry scene changes the whole story. ', 5000);
  const titles = [
    aSeries({
      name,
      director: name,
      recommendedBy: name,
      note,
      year: 1999,
      genres: [...GENRE_IDS],
      status: 'watching',
      episodesTotal: 1200,
      episodesWatched: 1104,
    }),
    aTitle({
      name: 'باب الحديد والمدينة التي لا تنام في الليل الطويل',
      director: 'يوسف الحكيم',
      recommendedBy: 'ليلى',
      runtimeMin: 77,
      genres: ['drama'],
    }),
    aSeries({
      name: '傘のない灯台と星屑洗濯屋のとても長い一日',
      kind: 'anime',
      director: '星野 奈々',
      episodesTotal: undefined,
      episodesWatched: 1037,
      status: 'watching',
    }),
    aTitle({ name: 'W'.repeat(200), kind: 'documentary' }),
  ];
  const notes = [
    note,
    'مشهد النهاية لا يُنسى أبداً، والموسيقى رائعة.',
    '雨の夜に観た。最後の十分が忘れられない。🎬',
    '',
  ];
  const entries = Array.from({ length: 1100 }, (_, index) =>
    anEntry(titles[index % 4], {
      date: shiftDay(TODAY, -Math.max(0, index - 3)),
      minutes: 1440,
      stars: 1 + (index % 5),
      mood: 1 + (index % 8),
      episodes: index % 2 ? undefined : 1000,
      genres: GENRE_IDS.slice(index % 15),
      note: index < 12 ? notes[index % 4] : '',
    }),
  ).reverse();
  return settle(
    aLibrary({
      titles,
      entries,
      settings: { dailyGoalMin: 600, yearlyGoalTitles: 1000 },
    }),
    context,
  );
}

export const LIBRARIES = {
  empty: () => aLibrary(),
  typical: () => demoLibrary({ entries: 300, today: TODAY }),
  extreme: extremeLibrary,
};
