import * as v from 'valibot';
import { ViewerError } from '../../../utils/ViewerError';
import { baseName, textOf, type Part } from '../files/part';

/** Any plain value as a trimmed cell, so that the readers of CSV cells serve here too. */
const cell = v.pipe(
  v.nullish(v.union([v.string(), v.number()]), ''),
  v.transform(value => String(value).trim()),
);

const work = v.object({
  title: cell,
  year: cell,
  aired_episodes: cell,
  ids: v.nullish(v.object({ trakt: cell, imdb: cell }), {}),
});

const summary = { plays: cell, last_watched_at: cell };

const season = v.object({
  number: cell,
  episodes: v.nullish(v.array(v.object({ number: cell, ...summary })), []),
});

const recordSchema = v.object({
  id: cell,
  movie: v.nullish(work),
  show: v.nullish(work),
  season: v.optional(v.unknown()),
  episode: v.nullish(v.object({ season: cell, number: cell })),
  seasons: v.nullish(v.array(season), []),
  ...summary,
  watched_at: cell,
  listed_at: cell,
  hidden_at: cell,
  rating: cell,
  notes: cell,
});

export type TraktRecord = v.InferOutput<typeof recordSchema>;

/** Undefined for whatever is not about a film or a show. */
export function toRecord(item: unknown): TraktRecord | undefined {
  const { success, output } = v.safeParse(recordSchema, item);
  return success && (output.movie || output.show) ? output : undefined;
}

/** The items of one JSON file. Files about the account itself are not lists, and have none. */
export function itemsIn(part: Part): unknown[] {
  const text = textOf(part);
  try {
    const json: unknown = JSON.parse(text);
    return Array.isArray(json) ? json : [];
  } catch {
    throw new ViewerError(
      `The JSON in ${baseName(part.path)} is damaged or cut off. Export it again.`,
    );
  }
}
