import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { HeroWash } from '../components/HeroWash';
import { BackupReminder } from '../components/home/BackupReminder';
import { HeatMap } from '../components/home/HeatMap';
import { Shelf } from '../components/home/Shelf';
import { StreakHero } from '../components/home/StreakHero';
import { ICON_BUTTON_INSET, IconButton } from '../components/IconButton';
import { Logo } from '../components/Logo';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { useStack } from '../hooks/useStack';
import { useLibrary } from '../store/LibraryProvider';

export function HomeScreen() {
  const navigation = useStack();
  const { entries } = useLibrary();
  return (
    <Screen isTab backdrop={<HeroWash />}>
      <ScrollColumn gap={18}>
        <Row style={styles.header}>
          <Logo />
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
        <StreakHero />
        <HeatMap />
        <Button
          icon="plus"
          label="Log a watch"
          onPress={() => navigation.navigate('EntryEditor', {})}
        />
        {entries.length === 0 && (
          <AppText color="muted" isCentred>
            Each day that you log lights up a square. Tap one to see that day.
          </AppText>
        )}
        <BackupReminder />
        <Shelf heading="Continue watching" status="watching" />
        <Shelf heading="Up next" status="queued" />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    marginTop: 14,
    marginBottom: -10,
    marginLeft: -5,
    marginRight: -ICON_BUTTON_INSET,
  },
});
