import { EMPTY_LIBRARY } from '../../src/domain/library';

export const TODAY = '2027-01-07';
export const NOW = `${TODAY}T20:00:00.000Z`;
const EARLIER = '2026-01-01T12:00:00.000Z';

const WATCH = {
  date: TODAY,
  minutes: 60,
  stars: 4,
  mood: 6,
  genres: [],
  note: '',
};

let lastId = 0;
const newId = () => `id-${++lastId}`;

export const context = { now: NOW, today: TODAY, newId };

export const aTitle = (fields = {}) => ({
  id: newId(),
  name: 'Harbour Lights',
  kind: 'film',
  genres: [],
  episodesWatched: 0,
  status: 'queued',
  isStarter: false,
  isOneOff: false,
  createdAt: EARLIER,
  updatedAt: EARLIER,
  statusChangedAt: EARLIER,
  ...fields,
});

export const aSeries = (fields = {}) =>
  aTitle({
    name: 'The Salt Road',
    kind: 'series',
    episodesTotal: 10,
    episodeMin: 45,
    ...fields,
  });

export const anEntry = (title, fields = {}) => ({
  id: newId(),
  titleId: title.id,
  ...WATCH,
  createdAt: EARLIER,
  ...fields,
});

/** What the Entry editor hands over: for a title of the library or, given no id, a new one-off. */
export const aDraft = ({ id, name, kind }, fields = {}) => ({
  title: id ? { id } : { name, kind },
  ...WATCH,
  ...fields,
});

export const aLibrary = ({ settings, ...collections } = {}) => ({
  ...EMPTY_LIBRARY,
  ...collections,
  settings: { ...EMPTY_LIBRARY.settings, onboarded: true, ...settings },
});

/** A file as the system's picker hands it over. */
export function aFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, size: bytes.length, read: async () => bytes };
}
