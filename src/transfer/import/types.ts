import type { Status } from '../../constants/statuses';
import type { TitleFacts } from '../../domain/titles';
import type { Day, Title, WatchEntry } from '../../types/library';

export interface ImportQuestion {
  id: string;
  prompt: string;
  detail?: string;
  options: { value: string; label: string }[];
}

/** The value of the chosen option, by question id. */
export type ImportAnswers = Record<string, string>;

export interface ImportSummary {
  source: string;
  titlesAdded: number;
  watchesAdded: number;
  titlesAlreadyThere: number;
  /** Those of the titles already there that gain a fact, or whose logged watches do. */
  titlesFilledIn: number;
  watchesAlreadyThere: number;
  skipped: { reason: string; count: number }[];
  /** The names of the first few titles to be added. */
  examples: string[];
}

export interface ReadOptions {
  answers: ImportAnswers;
  today: Day;
  localDay: (epochMs: number) => Day;
  /** Awaited between slices of long work, with 0 to 1. It rejects when the viewer cancels. */
  onProgress: (fraction: number) => Promise<void>;
}

export type WatchDetails = Partial<
  Pick<
    WatchEntry,
    'stars' | 'mood' | 'minutes' | 'episodes' | 'genres' | 'note'
  >
>;

export interface ImportedWatch extends WatchDetails {
  date: Day;
  /** The names under which a shorter export would have taken these episodes for films. */
  filmNames?: string[];
}

/** What tells two titles of one name apart, besides the year. */
export type Form = 'film' | 'series';

type Facts = Omit<TitleFacts, 'name'> & Pick<Title, 'rating' | 'isOneOff'>;

/** A title as its file knows it. Whatever is absent is unknown. */
export type ImportedTitle = {
  -readonly [Fact in keyof Facts]?: Facts[Fact];
} & {
  name: string;
  nameKey: string;
  form: Form | undefined;
  /** Its ids at its source, as made by `idMarks`. */
  ids: readonly string[];
  /** Its form, year and name, as made by `nameMark`. */
  nameMark: string;
  status: Status;
  watches: ImportedWatch[];
};

/** What every reader gives, and all that the merge knows of a file. */
export interface ImportedHistory {
  source: string;
  titles: ImportedTitle[];
  skipped: ImportSummary['skipped'];
}

export type ReadOutcome =
  { question: ImportQuestion } | { history: ImportedHistory };
