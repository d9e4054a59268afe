import { useState } from 'react';
import { genreSplit } from '../../domain/genreSplit';
import { entriesInLastDays } from '../../domain/periods';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { Card } from '../Card';
import { ChipChoice } from '../ChipChoice';
import { GenreDonut } from './GenreDonut';
import { NotEnoughData } from './NotEnoughData';

const PERIODS = [
  { value: undefined, label: 'All time' },
  { value: 90, label: '90 days' },
];

export function GenreCard() {
  const library = useLibrary();
  const today = useToday();
  const [days, setDays] = useState<number>();
  const slices = genreSplit(
    library,
    days ? entriesInLastDays(library, today, days) : library.entries,
  );
  return (
    <Card
      title="Genres"
      control={
        <ChipChoice
          label="Period"
          options={PERIODS}
          value={days}
          onChange={setDays}
        />
      }
    >
      {slices.length > 0 ? (
        <GenreDonut slices={slices} />
      ) : (
        <NotEnoughData hint="Your minutes are split by genre here." />
      )}
    </Card>
  );
}
