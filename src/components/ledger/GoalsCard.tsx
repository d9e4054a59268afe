import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { titlesThisYear } from '../../domain/goals';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DailyRing } from '../DailyRing';
import { GoalRing } from '../GoalRing';
import { Row } from '../Row';

function Captioned({
  caption,
  children,
}: PropsWithChildren<{ caption: string }>) {
  return (
    <View style={styles.goal}>
      {children}
      <AppText aria-hidden variant="label" color="muted">
        {caption}
      </AppText>
    </View>
  );
}

export function GoalsCard() {
  const library = useLibrary();
  const today = useToday();
  const { dailyGoalMin, yearlyGoalTitles } = library.settings;
  if (dailyGoalMin === 0 && yearlyGoalTitles === 0) {
    return null;
  }
  return (
    <Card title="Goals">
      <Row wraps style={styles.goals}>
        {dailyGoalMin > 0 && (
          <Captioned caption="Today">
            <DailyRing />
          </Captioned>
        )}
        {yearlyGoalTitles > 0 && (
          <Captioned caption="This year">
            <GoalRing
              label="This year"
              value={titlesThisYear(library, today)}
              goal={yearlyGoalTitles}
              unit={yearlyGoalTitles === 1 ? 'title' : 'titles'}
            />
          </Captioned>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  goals: { justifyContent: 'space-evenly', alignItems: 'flex-end', rowGap: 12 },
  goal: { alignItems: 'center', gap: 8 },
});
