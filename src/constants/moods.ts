export const MOOD_STEPS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type MoodStep = (typeof MOOD_STEPS)[number];

export const MOODS = {
  1: { label: 'Drained', icon: 'emoticon-dead-outline' },
  2: { label: 'Bored', icon: 'sleep' },
  3: { label: 'Uneasy', icon: 'emoticon-confused-outline' },
  4: { label: 'Neutral', icon: 'emoticon-neutral-outline' },
  5: { label: 'Content', icon: 'emoticon-happy-outline' },
  6: { label: 'Moved', icon: 'heart-outline' },
  7: { label: 'Thrilled', icon: 'lightning-bolt-outline' },
  8: { label: 'Elated', icon: 'emoticon-excited-outline' },
} as const satisfies Record<MoodStep, object>;

export const MOOD_OPTIONS = MOOD_STEPS.map(value => ({
  value,
  ...MOODS[value],
}));
