import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../constants/kinds';
import { colors } from '../../constants/theme';
import { hasEpisodes, hasEpisodesLeft } from '../../domain/progress';
import { useStack } from '../../hooks/useStack';
import { useActions } from '../../store/AppProvider';
import { attempt } from '../../store/feedback';
import { isNoticeShown, notify } from '../../store/noticeStore';
import type { Title } from '../../types/library';
import { joinFacts, plural } from '../../utils/format';
import { AppText } from '../AppText';
import { StepButton } from '../StepButton';
import { episodeCount } from '../title/describeTitle';
import { EpisodeBar } from '../title/EpisodeBar';
import { Poster } from '../title/Poster';
import { Touchable } from '../Touchable';

function PlusOne({ title: { id, name } }: { title: Title }) {
  const actions = useActions();
  const navigation = useStack();
  const unlogged = useRef(0);

  // Taps add up for as long as the offer to log them is showing.
  async function stepAndOffer() {
    const key = `stepped-${id}`;
    const stepped =
      (await actions.stepEpisodes(id, 1)) +
      (isNoticeShown(key) ? unlogged.current : 0);
    unlogged.current = stepped;
    const run = () =>
      navigation.navigate('EntryEditor', { titleId: id, stepped });
    notify(name, {
      key,
      action: { label: `Log ${plural(stepped, 'episode')}`, run },
    });
  }

  return (
    <StepButton
      by={1}
      subject={name}
      onStep={() => attempt(stepAndOffer)}
      style={styles.plusOne}
    />
  );
}

export const ShelfCard = memo(({ title }: { title: Title }) => {
  const navigation = useStack();
  const { kind, year, recommendedBy } = title;
  const isInProgress = title.status === 'watching' && hasEpisodes(kind);
  const about = recommendedBy
    ? `from ${recommendedBy}`
    : joinFacts(KINDS[kind].label, year);
  return (
    <View>
      <Touchable
        onPress={() =>
          navigation.navigate('TitleDetail', { titleId: title.id })
        }
        style={styles.card}
      >
        <Poster title={title}>
          <AppText variant="tag" numberOfLines={1}>
            {isInProgress ? episodeCount(title) : about}
          </AppText>
          {isInProgress && <EpisodeBar title={title} />}
        </Poster>
      </Touchable>
      {isInProgress && hasEpisodesLeft(title) && <PlusOne title={title} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  plusOne: {
    position: 'absolute',
    top: 6,
    right: 6,
    backgroundColor: colors.scrim,
  },
});
