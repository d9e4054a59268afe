import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { GENRE_IDS } from '../../constants/genres';
import { KIND_IDS } from '../../constants/kinds';
import { EPISODES_RANGE, MINUTES_RANGE } from '../../constants/limits';
import { MOOD_STEPS } from '../../constants/moods';
import type { EntryDraft } from '../../domain/entries';
import { defaultMinutes } from '../../domain/minutes';
import { hasEpisodes } from '../../domain/progress';
import type { Day, Title, WatchEntry } from '../../types/library';
import {
  nameField,
  noteField,
  numberField,
  numberText,
} from '../../utils/formRules';

export function entryFormSchema(today: Day, saved?: WatchEntry) {
  // An imported entry may go on lacking what its source did not know.
  const required = <Value>(field: keyof WatchEntry, message: string) =>
    v.check(
      (value: Value) =>
        Boolean(value) || (saved !== undefined && saved[field] === undefined),
      message,
    );

  // Changing a title's kind must not cost its entries their episodes.
  const keptEpisodes = (titleId: string | null) =>
    titleId === saved?.titleId ? saved.episodes : undefined;

  return v.pipe(
    v.object({
      titleId: v.nullable(v.string()),
      name: v.pipe(nameField, v.nonEmpty('Choose a title or type a name')),
      kind: v.picklist(KIND_IDS),
      // After a flight west, a saved date can lie in the future. It may stay.
      date: v.pipe(
        v.string(),
        v.check(
          date => date <= today || date === saved?.date,
          'The date can’t be in the future',
        ),
      ),
      minutes: v.pipe(
        numberField(MINUTES_RANGE),
        required('minutes', 'Enter how many minutes you watched'),
      ),
      episodes: numberField(EPISODES_RANGE),
      stars: v.pipe(
        v.nullable(v.number()),
        required('stars', 'Choose 1 to 5 stars'),
      ),
      mood: v.pipe(
        v.nullable(v.picklist(MOOD_STEPS)),
        required('mood', 'Choose a mood'),
      ),
      genres: v.array(v.picklist(GENRE_IDS)),
      note: noteField(saved?.note),
    }),
    v.transform(
      ({
        titleId,
        name,
        kind,
        stars,
        mood,
        episodes,
        ...fields
      }): EntryDraft => ({
        ...fields,
        title: titleId === null ? { name, kind } : { id: titleId },
        stars: stars ?? undefined,
        mood: mood ?? undefined,
        episodes: hasEpisodes(kind) ? episodes : keptEpisodes(titleId),
      }),
    ),
  );
}

type EntryValues = v.InferInput<ReturnType<typeof entryFormSchema>>;

export type EntryForm = UseFormReturn<EntryValues, unknown, EntryDraft>;
export type EntryControl = EntryForm['control'];

export function entryFormValues(
  title: Title | undefined,
  entry: Partial<WatchEntry> & { date: Day },
): EntryValues {
  return {
    titleId: title?.id ?? null,
    name: title?.name ?? '',
    kind: title?.kind ?? 'film',
    date: entry.date,
    minutes: numberText(entry.minutes),
    episodes: numberText(entry.episodes),
    stars: entry.stars ?? null,
    mood: entry.mood ?? null,
    genres: entry.genres ?? [],
    note: entry.note ?? '',
  };
}

/** What a new entry takes from its title. */
export function prefillFrom(title: Title, count: number) {
  const episodes = hasEpisodes(title.kind) ? count : undefined;
  return {
    episodes,
    minutes: defaultMinutes(title, episodes),
    genres: title.genres,
  };
}
