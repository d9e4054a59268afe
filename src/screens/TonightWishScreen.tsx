import { useState } from 'react';
import { Button } from '../components/Button';
import { ChipChoice } from '../components/ChipChoice';
import { Footer } from '../components/Footer';
import { Field } from '../components/form/Field';
import { ScrollColumn } from '../components/ScrollColumn';
import { Sheet } from '../components/Sheet';
import { GENRE_OPTIONS, type GenreId } from '../constants/genres';
import { KIND_OPTIONS, type Kind } from '../constants/kinds';
import { titlesThatFit, type Wish } from '../domain/tonight';
import type { ScreenProps } from '../navigation/types';
import { useLibrary } from '../store/LibraryProvider';
import { formatDuration, plural } from '../utils/format';

const TIMES = [
  ...[30, 45, 60, 90, 120, 180].map(value => ({
    value,
    label: formatDuration(value),
  })),
  { value: undefined, label: 'Any length' },
];

export function TonightWishScreen({ navigation }: ScreenProps<'TonightWish'>) {
  const { titles } = useLibrary();
  const [minutes, setMinutes] = useState<Wish['minutes']>(120);
  const [kind, setKind] = useState<Kind>();
  const [genre, setGenre] = useState<GenreId>();
  const wish = { minutes, kind, genre };
  const count = titlesThatFit(titles, wish).length;

  function whyNone() {
    if (titlesThatFit(titles, { kind, genre }).length > 0) {
      return 'Nothing is known to be that short. Try “Any length”.';
    }
    return (kind ?? genre)
      ? 'Nothing like that is waiting in your queue.'
      : 'Nothing is waiting. Add a title first.';
  }

  return (
    <Sheet
      title="Pick for tonight"
      subtitle={
        count > 0 ? plural(count, 'title fits', 'titles fit') : whyNone()
      }
    >
      <ScrollColumn>
        <Field label="How long do you have?">
          <ChipChoice
            label="Time"
            options={TIMES}
            value={minutes}
            onChange={setMinutes}
          />
        </Field>
        <Field label="Kind, if it matters">
          <ChipChoice
            label="Kind"
            scrolls
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
            onClear={() => setKind(undefined)}
          />
        </Field>
        <Field label="Genre, if it matters">
          <ChipChoice
            label="Genre"
            scrolls
            options={GENRE_OPTIONS}
            value={genre}
            onChange={setGenre}
            onClear={() => setGenre(undefined)}
          />
        </Field>
      </ScrollColumn>
      <Footer>
        <Button
          icon="dice-multiple"
          label="Pick"
          disabled={count === 0}
          onPress={() => navigation.replace('TonightPick', wish)}
        />
      </Footer>
    </Sheet>
  );
}
