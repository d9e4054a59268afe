import { defaultMinutes } from '../../domain/minutes';
import { hasEpisodes } from '../../domain/progress';
import type { Title } from '../../types/library';
import { numberText } from '../../utils/formRules';
import type { EntryForm } from './entryForm';

/**
 * Keeps kind, episodes, minutes and genres in step with the chosen title, but never overwrites what
 * the viewer has set. Returns the function that stops it.
 */
export function followDefaults(
  form: EntryForm,
  titleOf: (id: string | undefined) => Title | undefined,
  savedMinutes: number | undefined,
): () => void {
  const { getValues, setValue } = form;

  function currentDefaults() {
    const title = titleOf(getValues('titleId') ?? undefined);
    const minutes =
      title &&
      defaultMinutes(title, Number(getValues('episodes')) || undefined);
    return {
      kind: title?.kind ?? 'film',
      genres: title?.genres ?? [],
      minutes: numberText(minutes),
    };
  }

  let defaults = currentDefaults();
  let hasOwnMinutes = getValues('minutes') !== defaults.minutes;

  function fill(field: 'minutes' | 'episodes', text: string) {
    setValue(field, text);
    form.clearErrors(field);
  }

  const { unsubscribe } = form.watch((_, { name, type }) => {
    if (name === 'minutes' && type === 'change') {
      hasOwnMinutes = getValues('minutes') !== '';
    } else if (name === 'kind' && hasEpisodes(getValues('kind'))) {
      fill('episodes', getValues('episodes') || '1');
    } else if (name === 'titleId') {
      const hasOwnGenres =
        getValues('genres').join() !== defaults.genres.join();
      defaults = currentDefaults();
      setValue('kind', defaults.kind);
      if (!hasOwnGenres) {
        setValue('genres', defaults.genres);
      }
    }
    if ((name === 'titleId' || name === 'episodes') && !hasOwnMinutes) {
      fill('minutes', currentDefaults().minutes || numberText(savedMinutes));
    }
  });
  return unsubscribe;
}
