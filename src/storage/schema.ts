import * as v from 'valibot';
import { BADGE_IDS } from '../constants/badges';
import { GENRE_IDS } from '../constants/genres';
import { KIND_IDS } from '../constants/kinds';
import {
  DAILY_GOAL_RANGE,
  EPISODES_RANGE,
  MAX_IMPORTED_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MINUTES_RANGE,
  PROGRESS_RANGE,
  RUNTIME_RANGE,
  YEAR_RANGE,
  YEARLY_GOAL_RANGE,
  type Range,
} from '../constants/limits';
import { MOOD_STEPS } from '../constants/moods';
import { STATUS_IDS } from '../constants/statuses';
import { isDay } from '../utils/days';
import { fitsLength } from '../utils/text';

/** Stored documents and backups share this version. docs/data-formats.md says how to raise it. */
export const FORMAT_VERSION = 1;

const whole = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));
const day = v.pipe(v.string(), v.check(isDay));
const instant = v.pipe(v.string(), v.isoTimestamp());
const name = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check(text => fitsLength(text, MAX_NAME_LENGTH)),
);
const note = v.pipe(v.string(), v.maxLength(MAX_IMPORTED_NOTE_LENGTH));
const genres = v.array(v.picklist(GENRE_IDS));
const stars = v.picklist([0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5] as number[]);

export const titleSchema = v.object({
  id,
  name,
  kind: v.picklist(KIND_IDS),
  director: v.optional(name),
  year: v.optional(whole(YEAR_RANGE)),
  genres,
  runtimeMin: v.optional(whole(RUNTIME_RANGE)),
  episodesTotal: v.optional(whole(EPISODES_RANGE)),
  episodesWatched: whole(PROGRESS_RANGE),
  episodeMin: v.optional(whole(MINUTES_RANGE)),
  status: v.picklist(STATUS_IDS),
  isStarter: v.boolean(),
  isOneOff: v.boolean(),
  recommendedBy: v.optional(name),
  /** Why it is on the list. */
  note: v.optional(note),
  /** The rating that an import gave the title itself, apart from any watch. */
  rating: v.optional(stars),
  /** How imports knew it, so that it is still recognised after a rename. */
  importedAs: v.optional(v.array(v.string())),
  createdAt: instant,
  updatedAt: instant,
  statusChangedAt: instant,
});

/** Only an imported entry may lack minutes, stars or mood, or have half stars. */
export const entrySchema = v.object({
  id,
  titleId: id,
  date: day,
  minutes: v.optional(whole(RUNTIME_RANGE)),
  stars: v.optional(stars),
  mood: v.optional(v.picklist(MOOD_STEPS)),
  genres,
  episodes: v.optional(whole(EPISODES_RANGE)),
  /** What it really added to its title's progress. Absent if imported, or from before a restart. */
  episodesAdded: v.optional(whole(PROGRESS_RANGE)),
  note,
  createdAt: instant,
});

/** A badge that is still locked has no row. */
export const badgeSchema = v.object({
  id: v.picklist(BADGE_IDS),
  earnedAt: instant,
});

export const settingsSchema = v.object({
  onboarded: v.boolean(),
  dailyGoalMin: whole(DAILY_GOAL_RANGE),
  yearlyGoalTitles: whole(YEARLY_GOAL_RANGE),
  bestStreak: whole({ min: 0, max: Number.MAX_SAFE_INTEGER }),
  bestStreakEnd: v.optional(day),
  lastBackupAt: v.optional(instant),
  backupReminderDismissed: v.boolean(),
  /** The zone in which imports dated each span of time, given in milliseconds since 1970. */
  importZones: v.optional(
    v.array(
      v.object({ from: v.number(), to: v.number(), timeZone: v.string() }),
    ),
  ),
});
