import { Button } from '../components/Button';
import { BadgeGrid } from '../components/ledger/BadgeGrid';
import { GenreCard } from '../components/ledger/GenreCard';
import { GoalsCard } from '../components/ledger/GoalsCard';
import { MoodsCard } from '../components/ledger/MoodsCard';
import { RatingTrend } from '../components/ledger/RatingTrend';
import { RecommendersCard } from '../components/ledger/RecommendersCard';
import { WeekBars } from '../components/ledger/WeekBars';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { TabHeader } from '../components/TabHeader';
import { moodSpread } from '../domain/moodSpread';
import { loggedYears } from '../domain/yearReview';
import { useStack } from '../hooks/useStack';
import { useLibrary } from '../store/LibraryProvider';

export function LedgerScreen() {
  const navigation = useStack();
  const library = useLibrary();
  const [year] = loggedYears(library);
  return (
    <Screen isTab>
      <ScrollColumn>
        <TabHeader title="Ledger" />
        <WeekBars />
        <RatingTrend />
        <GenreCard />
        <GoalsCard />
        <BadgeGrid />
        <RecommendersCard />
        <MoodsCard moods={moodSpread(library.entries)} />
        {year !== undefined && (
          <Button
            icon="calendar-star"
            label="Year in review"
            onPress={() => navigation.navigate('YearReview', { year })}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}
