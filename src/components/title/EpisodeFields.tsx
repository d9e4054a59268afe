import { useFormState, useWatch } from 'react-hook-form';
import { hasEpisodes } from '../../domain/progress';
import { FieldPair } from '../form/FieldPair';
import { FormTextField } from '../form/FormTextField';
import type { TitleControl } from './titleForm';

export function EpisodeFields({ control }: { control: TitleControl }) {
  const kind = useWatch({ control, name: 'kind' });
  const { errors } = useFormState({ control });
  // Other kinds keep these values unseen, but an error in one must not be hidden.
  if (
    !hasEpisodes(kind) &&
    !errors.episodesTotal &&
    !errors.episodesWatched &&
    !errors.episodeMin
  ) {
    return null;
  }
  return (
    <>
      <FieldPair>
        <FormTextField
          control={control}
          name="episodesTotal"
          label="Total episodes"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="episodesWatched"
          label="Episodes watched"
          inputMode="numeric"
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="episodeMin"
        label="Minutes per episode"
        inputMode="numeric"
      />
    </>
  );
}
