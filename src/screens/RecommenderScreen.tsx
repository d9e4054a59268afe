import { useMemo } from 'react';
import { AverageStars } from '../components/AverageStars';
import { Sheet } from '../components/Sheet';
import { SheetList } from '../components/SheetList';
import { TitleRow } from '../components/title/TitleRow';
import { KINDS } from '../constants/kinds';
import { STATUS_LABELS } from '../constants/statuses';
import { inStatusOrder } from '../domain/queueOrder';
import { ownRatings } from '../domain/ratings';
import { tipsFrom } from '../domain/recommenders';
import type { ScreenProps } from '../navigation/types';
import { useLibrary } from '../store/LibraryProvider';
import { joinFacts, plural } from '../utils/format';

export function RecommenderScreen({ route }: ScreenProps<'Recommender'>) {
  const { name } = route.params;
  const library = useLibrary();
  const tips = useMemo(
    () => inStatusOrder(tipsFrom(library.titles, name)),
    [library.titles, name],
  );
  const ratingOf = useMemo(() => ownRatings(library, tips), [library, tips]);
  return (
    <Sheet title={`Tips from ${name}`} subtitle={plural(tips.length, 'title')}>
      <SheetList
        data={tips}
        renderItem={({ item }) => (
          <TitleRow
            title={item}
            facts={joinFacts(
              STATUS_LABELS[item.status],
              KINDS[item.kind].label,
              item.year,
            )}
            trailing={<AverageStars average={ratingOf(item)} />}
          />
        )}
      />
    </Sheet>
  );
}
