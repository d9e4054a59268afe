export const KIND_IDS = [
  'film',
  'series',
  'documentary',
  'anime',
  'short',
] as const;

export type Kind = (typeof KIND_IDS)[number];

export const KINDS = {
  film: { label: 'Film', icon: 'movie-open' },
  series: { label: 'Series', icon: 'television-classic' },
  documentary: { label: 'Documentary', icon: 'earth' },
  anime: { label: 'Anime', icon: 'star-four-points' },
  short: { label: 'Short', icon: 'timer-sand' },
} as const satisfies Record<Kind, object>;

export const KIND_OPTIONS = KIND_IDS.map(value => ({ value, ...KINDS[value] }));
