import { useMemo } from 'react';
import { View } from 'react-native';
import { AverageStars } from '../components/AverageStars';
import { Card } from '../components/Card';
import { ChipChoice } from '../components/ChipChoice';
import { Figures } from '../components/Figures';
import { Hero } from '../components/Hero';
import { HeroWash } from '../components/HeroWash';
import { GenreDonut } from '../components/ledger/GenreDonut';
import { MoodsCard } from '../components/ledger/MoodsCard';
import { RecommenderRow } from '../components/ledger/RecommenderRow';
import { YearHeatMap } from '../components/ledger/YearHeatMap';
import { NavBar } from '../components/NavBar';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { TitleRow } from '../components/title/TitleRow';
import { loggedYears, yearReview } from '../domain/yearReview';
import type { ScreenProps } from '../navigation/types';
import { useLibrary } from '../store/LibraryProvider';
import { formatDuration, formatWatches, plural } from '../utils/format';

export function YearReviewScreen({
  navigation,
  route,
}: ScreenProps<'YearReview'>) {
  const { year } = route.params;
  const library = useLibrary();
  const review = useMemo(() => yearReview(library, year), [library, year]);
  const years = loggedYears(library).map(value => ({
    value,
    label: String(value),
  }));

  return (
    <Screen backdrop={<HeroWash />}>
      <NavBar />
      <ScrollColumn>
        <Hero
          icon="calendar-star"
          title={`${year} in review`}
          facts={`${formatWatches(review.watches)} logged`}
        />
        {years.length > 1 && (
          <ChipChoice
            label="Year"
            scrolls
            options={years}
            value={year}
            onChange={chosen => navigation.setParams({ year: chosen })}
          />
        )}
        <Figures
          figures={[
            {
              value:
                review.minutes > 0 ? formatDuration(review.minutes) : 'Unknown',
              caption: 'Time watched',
            },
            { value: plural(review.titles, 'title'), caption: 'Seen' },
            { value: plural(review.bestStreak, 'day'), caption: 'Best streak' },
          ]}
        />
        <YearHeatMap months={review.months} />
        <Card title="Top titles">
          <View>
            {review.topTitles.map(({ title, watches, average }) => (
              <TitleRow
                key={title.id}
                title={title}
                facts={formatWatches(watches)}
                trailing={<AverageStars average={average} />}
              />
            ))}
          </View>
        </Card>
        {review.genres.length > 0 && (
          <Card title="Genres">
            <GenreDonut slices={review.genres} />
          </Card>
        )}
        <MoodsCard moods={review.moods} />
        {review.bestRecommender && (
          <Card title="Best recommender">
            <RecommenderRow recommender={review.bestRecommender} />
          </Card>
        )}
      </ScrollColumn>
    </Screen>
  );
}
