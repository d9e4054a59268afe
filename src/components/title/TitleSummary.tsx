import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../constants/kinds';
import { averageStars } from '../../domain/ratings';
import type { Title, WatchEntry } from '../../types/library';
import { AppText } from '../AppText';
import { AverageStars } from '../AverageStars';
import { Hero } from '../Hero';
import { Row } from '../Row';
import { SectionHeading } from '../SectionHeading';
import { Stars } from '../Stars';
import { allFacts } from './describeTitle';
import { TipCard } from './TipCard';
import { TitleControls } from './TitleControls';

/** All of Title detail that lies above its entries. */
export function TitleSummary({
  title,
  entries,
}: {
  title: Title;
  entries: readonly WatchEntry[];
}) {
  return (
    <View style={styles.summary}>
      <Hero
        icon={KINDS[title.kind].icon}
        title={title.name}
        facts={allFacts(title)}
      />
      <TitleControls key={entries.length} title={title} />
      <TipCard title={title} />
      <View style={styles.watches}>
        <SectionHeading title="Your watches">
          {entries.length > 0 && (
            <AverageStars average={averageStars(entries)} suffix=" average" />
          )}
        </SectionHeading>
        {entries.length === 0 && (
          <AppText color="muted">None logged yet.</AppText>
        )}
        {title.rating !== undefined && (
          <Row wraps>
            <Stars count={title.rating} />
            <AppText variant="caption" color="muted">
              Your imported rating
            </AppText>
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  watches: { gap: 6, paddingTop: 8, paddingBottom: 2 },
});
