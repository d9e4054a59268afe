import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Column } from '../components/Column';
import { Logo } from '../components/Logo';
import { Row } from '../components/Row';
import { TextButton } from '../components/TextButton';
import { Poster } from '../components/title/Poster';
import { Wash } from '../components/Wash';
import { colors, sheetSurface, sizes } from '../constants/theme';
import { STARTER_COUNT } from '../domain/starters';
import { usePickBackup } from '../hooks/usePickBackup';
import { useStack } from '../hooks/useStack';
import { useActions } from '../store/AppProvider';
import { attempt } from '../store/feedback';

export function WelcomeScreen() {
  const actions = useActions();
  const navigation = useStack();
  const pickBackup = usePickBackup();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingTop: top }]}
    >
      <Wash color={colors.accent} strength={0.28} height="70%" />
      <View aria-hidden style={styles.art}>
        <Row gap={12} style={styles.posters}>
          <Poster title={{ name: 'Films', kind: 'film', genres: ['drama'] }} />
          <Poster
            title={{ name: 'Series', kind: 'series', genres: ['sci-fi'] }}
          />
          <Poster
            title={{ name: 'Anime', kind: 'anime', genres: ['fantasy'] }}
          />
        </Row>
      </View>
      <Column style={[styles.sheet, { paddingBottom: bottom + 10 }]}>
        <Logo />
        <AppText variant="title">Remember what you thought of it.</AppText>
        <AppText color="muted">
          Keep the things people tell you to watch, log them, and see your
          patterns. Everything stays on this phone.
        </AppText>
        <Button
          label={`Add ${STARTER_COUNT} starter titles`}
          onPress={() => attempt(() => actions.start('starters'))}
        />
        <Button
          look="outline"
          label="Start empty"
          onPress={() => attempt(() => actions.start('empty'))}
        />
        <Row wraps style={styles.returning}>
          <TextButton
            label="Import history"
            color="muted"
            onPress={() => navigation.navigate('Import')}
          />
          <TextButton
            label="Restore a backup"
            color="muted"
            onPress={pickBackup}
          />
        </Row>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  art: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  posters: { position: 'absolute', transform: [{ rotate: '-8deg' }] },
  sheet: { ...sheetSurface, gap: 12, paddingTop: sizes.gutter },
  returning: { justifyContent: 'center' },
});
