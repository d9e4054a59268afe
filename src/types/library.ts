import type { InferOutput } from 'valibot';
import type {
  badgeSchema,
  entrySchema,
  settingsSchema,
  titleSchema,
} from '../storage/schema';

export type Title = Readonly<InferOutput<typeof titleSchema>>;
export type WatchEntry = Readonly<InferOutput<typeof entrySchema>>;
export type Badge = Readonly<InferOutput<typeof badgeSchema>>;
export type Settings = Readonly<InferOutput<typeof settingsSchema>>;

/**
 * Everything the viewer keeps. It is never changed in place: a rule returns a new library that
 * shares every row it did not touch, and that is how storage knows which pages to write.
 */
export interface Library {
  readonly titles: readonly Title[];
  readonly entries: readonly WatchEntry[];
  readonly badges: readonly Badge[];
  readonly settings: Settings;
}

/** A local calendar date, as YYYY-MM-DD. */
export type Day = string;

/** What a rule needs from outside, since rules have no clock or randomness of their own. */
export interface RuleContext {
  /** An ISO timestamp. */
  now: string;
  today: Day;
  newId: () => string;
}

export interface Change {
  before: Library;
  after: Library;
}
