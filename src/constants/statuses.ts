export const STATUS_IDS = ['queued', 'watching', 'watched', 'dropped'] as const;

export type Status = (typeof STATUS_IDS)[number];

export const STATUS_LABELS: Record<Status, string> = {
  queued: 'Queued',
  watching: 'Watching',
  watched: 'Watched',
  dropped: 'Dropped',
};

export const STATUS_OPTIONS = STATUS_IDS.map(value => ({
  value,
  label: STATUS_LABELS[value],
}));
