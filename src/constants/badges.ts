export const BADGE_IDS = [
  'first-log',
  'ten-logs',
  'fifty-logs',
  'week-streak',
  'month-streak',
  'all-kinds',
  'ten-genres',
  'series-completed',
  'daily-goal',
  'yearly-goal',
] as const;

export type BadgeId = (typeof BADGE_IDS)[number];

export const BADGES = {
  'first-log': {
    label: 'First log',
    earnedBy: 'Log your first watch',
    icon: 'ticket-confirmation',
  },
  'ten-logs': {
    label: '10 logs',
    earnedBy: 'Log ten watches',
    icon: 'filmstrip',
  },
  'fifty-logs': {
    label: '50 logs',
    earnedBy: 'Log fifty watches',
    icon: 'movie-roll',
  },
  'week-streak': {
    label: '7-day streak',
    earnedBy: 'Log seven days in a row',
    icon: 'fire',
  },
  'month-streak': {
    label: '30-day streak',
    earnedBy: 'Log thirty days in a row',
    icon: 'campfire',
  },
  'all-kinds': {
    label: 'All five kinds logged',
    earnedBy: 'Log a title of every kind',
    icon: 'shape',
  },
  'ten-genres': {
    label: 'Ten genres logged',
    earnedBy: 'Log ten different genres',
    icon: 'drama-masks',
  },
  'series-completed': {
    label: 'First series completed',
    earnedBy: 'Log and finish a series or anime',
    icon: 'flag-checkered',
  },
  'daily-goal': {
    label: 'Daily goal met 7 times',
    earnedBy: 'Reach your daily goal on seven days',
    icon: 'bullseye-arrow',
  },
  'yearly-goal': {
    label: 'Yearly goal met',
    earnedBy: 'Reach this year’s goal of titles',
    icon: 'trophy',
  },
} as const satisfies Record<BadgeId, object>;
