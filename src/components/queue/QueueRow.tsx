import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../constants/kinds';
import { hasEpisodes } from '../../domain/progress';
import { useStack } from '../../hooks/useStack';
import { useSwipeActions } from '../../hooks/useSwipeActions';
import type { Title } from '../../types/library';
import { joinFacts } from '../../utils/format';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { episodeCount } from '../title/describeTitle';
import { EpisodeBar } from '../title/EpisodeBar';
import { StatusTag } from '../title/StatusTag';
import { Thumbnail } from '../title/Thumbnail';
import { SwipeRow } from './SwipeRow';

const SWIPES = [
  { name: 'markWatched', label: 'Mark as watched' },
  { name: 'drop', label: 'Drop' },
];

interface Props {
  title: Title;
  /** What the list is sorted by, where the row would not show it anyway. */
  sortFact?: string;
}

export const QueueRow = memo(({ title, sortFact }: Props) => {
  const navigation = useStack();
  const { markWatched, drop } = useSwipeActions(title);
  const { id, name, kind, director, year, recommendedBy } = title;
  const facts = joinFacts(
    sortFact,
    director,
    year,
    recommendedBy && `from ${recommendedBy}`,
  );
  const progress = hasEpisodes(kind) && episodeCount(title);

  return (
    <SwipeRow key={id} onSwipeRight={markWatched} onSwipeLeft={drop}>
      {isSwiping => (
        <ListRow
          accessibilityActions={SWIPES}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'drop' ? drop() : markWatched()
          }
          onPress={() =>
            isSwiping() || navigation.navigate('TitleDetail', { titleId: id })
          }
          leading={
            <View role="img" aria-label={KINDS[kind].label}>
              <Thumbnail title={title} />
            </View>
          }
        >
          <Row>
            <AppText variant="name" numberOfLines={2} fills>
              {name}
            </AppText>
            <StatusTag title={title} />
          </Row>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={2}
            style={styles.facts}
          >
            {facts || KINDS[kind].label}
          </AppText>
          {progress && (
            <Row gap={10}>
              <EpisodeBar title={title} />
              <AppText variant="caption" color="muted" style={styles.count}>
                {progress}
              </AppText>
            </Row>
          )}
        </ListRow>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  // The line is English even when it opens with an Arabic name.
  facts: { writingDirection: 'ltr' },
  count: { flexShrink: 0 },
});
