export interface Range {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;
/** An imported note is kept whole, but one row must still fit a value that Android can read back. */
export const MAX_IMPORTED_NOTE_LENGTH = 100_000;

export const STAR_VALUES = [1, 2, 3, 4, 5];

export const MINUTES_PER_DAY = 1440;

export const YEAR_RANGE: Range = { min: 1870, max: 2200 };
export const RUNTIME_RANGE: Range = { min: 1, max: 99_999 };
export const MINUTES_RANGE: Range = { min: 1, max: MINUTES_PER_DAY };
export const EPISODES_RANGE: Range = { min: 1, max: 99_999 };
export const PROGRESS_RANGE: Range = { min: 0, max: EPISODES_RANGE.max };
export const DAILY_GOAL_RANGE = { min: 0, max: 600, step: 5 };
export const YEARLY_GOAL_RANGE = { min: 0, max: 1000, step: 1 };

export const MEGABYTE = 1_000_000;
export const MAX_FILE_BYTES = 100 * MEGABYTE;
