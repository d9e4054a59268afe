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
  /** Those of the titles already there that gain something the viewer can see. */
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

export type ImportedWatch = Pick<WatchEntry, 'date'>;
export type ImportedTitle = Pick<Title, 'name'> & { watches: ImportedWatch[] };

/** What every reader gives, and all that the merge knows of a file. */
export interface ImportedHistory {
  source: string;
  titles: ImportedTitle[];
  skipped: ImportSummary['skipped'];
}

export type ReadOutcome =
  { question: ImportQuestion } | { history: ImportedHistory };
