import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { GENRE_IDS } from '../../constants/genres';
import { KIND_IDS } from '../../constants/kinds';
import {
  EPISODES_RANGE,
  MINUTES_RANGE,
  PROGRESS_RANGE,
  RUNTIME_RANGE,
  YEAR_RANGE,
} from '../../constants/limits';
import type { Title } from '../../types/library';
import {
  blankAsUnknown,
  nameField,
  noteField,
  numberField,
  numberText,
  optionalNameField,
} from '../../utils/formRules';

export const titleFormSchema = (saved?: Title) =>
  v.object({
    name: v.pipe(nameField, v.nonEmpty('Enter a title')),
    kind: v.picklist(KIND_IDS),
    director: optionalNameField,
    year: numberField(
      YEAR_RANGE,
      `Enter a year from ${YEAR_RANGE.min} to ${YEAR_RANGE.max}`,
    ),
    genres: v.array(v.picklist(GENRE_IDS)),
    runtimeMin: numberField(RUNTIME_RANGE),
    episodesTotal: numberField(EPISODES_RANGE),
    episodesWatched: v.pipe(
      numberField(PROGRESS_RANGE),
      v.transform(count => count ?? 0),
    ),
    episodeMin: numberField(MINUTES_RANGE),
    recommendedBy: optionalNameField,
    note: v.pipe(noteField(saved?.note), blankAsUnknown),
  });

type Schema = ReturnType<typeof titleFormSchema>;

export type TitleControl = Control<
  v.InferInput<Schema>,
  unknown,
  v.InferOutput<Schema>
>;

export const titleFormValues = (
  saved: Partial<Title> = {},
): v.InferInput<Schema> => ({
  name: saved.name ?? '',
  kind: saved.kind ?? 'film',
  director: saved.director ?? '',
  year: numberText(saved.year),
  genres: saved.genres ?? [],
  runtimeMin: numberText(saved.runtimeMin),
  episodesTotal: numberText(saved.episodesTotal),
  episodesWatched: numberText(saved.episodesWatched),
  episodeMin: numberText(saved.episodeMin),
  recommendedBy: saved.recommendedBy ?? '',
  note: saved.note ?? '',
});
