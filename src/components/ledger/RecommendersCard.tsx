import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { rankRecommenders } from '../../domain/recommenders';
import { useLibrary } from '../../store/LibraryProvider';
import { Card } from '../Card';
import { TextButton } from '../TextButton';
import { RecommenderRow } from './RecommenderRow';

const BATCH = 8;

export function RecommendersCard() {
  const library = useLibrary();
  const people = useMemo(() => rankRecommenders(library), [library]);
  const [shown, setShown] = useState(BATCH);
  if (people.length === 0) {
    return null;
  }
  return (
    <Card title="Whose tips land">
      <View>
        {people.slice(0, shown).map(person => (
          <RecommenderRow key={person.name} recommender={person} />
        ))}
      </View>
      {people.length > shown && (
        <TextButton label="Show more" onPress={() => setShown(shown + BATCH)} />
      )}
    </Card>
  );
}
