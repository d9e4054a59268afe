import type { Recommender } from '../../domain/recommenders';
import { useStack } from '../../hooks/useStack';
import { formatCount, joinFacts, plural } from '../../utils/format';
import { AverageStars } from '../AverageStars';
import { ListRow } from '../ListRow';
import { NameAndFacts } from '../NameAndFacts';

export function RecommenderRow({
  recommender: { name, tips, watched, average },
}: {
  recommender: Recommender;
}) {
  const navigation = useStack();
  return (
    <ListRow
      trailing={<AverageStars average={average} />}
      onPress={() => navigation.navigate('Recommender', { name })}
    >
      <NameAndFacts
        name={name}
        facts={joinFacts(
          plural(tips, 'tip'),
          `${formatCount(watched)} watched`,
        )}
      />
    </ListRow>
  );
}
