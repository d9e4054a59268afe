import { StyleSheet, View } from 'react-native';
import { MOODS } from '../../constants/moods';
import { findTitle } from '../../domain/library';
import { entryMinutes } from '../../domain/minutes';
import { useStack } from '../../hooks/useStack';
import { useLibrary } from '../../store/LibraryProvider';
import type { Day, WatchEntry } from '../../types/library';
import { formatDay } from '../../utils/days';
import { formatMinutes, joinFacts, plural } from '../../utils/format';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Stars } from '../Stars';
import { Thumbnail } from '../title/Thumbnail';

// More than two lines can hold; laying out the rest of a long note would only slow the list.
const NOTE_PREVIEW_LENGTH = 300;

interface Props {
  entry: WatchEntry;
  /** What the list's heading already says, and the row leaves out. */
  within: 'month' | 'day' | 'title';
}

function DateStamp({ date, lines }: { date: Day; lines: string[] }) {
  return (
    <View style={styles.date}>
      <AppText variant="headline">{formatDay(date, 'D')}</AppText>
      {lines.map(pattern => (
        <AppText key={pattern} variant="tag" color="muted">
          {formatDay(date, pattern)}
        </AppText>
      ))}
    </View>
  );
}

export function EntryRow({ entry, within }: Props) {
  const navigation = useStack();
  const library = useLibrary();
  const title = findTitle(library, entry.titleId);
  // A list can draw a row once more after its title has gone.
  if (!title) {
    return null;
  }
  const { date, stars, mood, episodes, note } = entry;
  const minutes = entryMinutes(library, entry);
  return (
    <ListRow
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      leading={
        <>
          {within !== 'day' && (
            <DateStamp
              date={date}
              lines={within === 'month' ? ['ddd'] : ['MMM', 'YYYY']}
            />
          )}
          {within !== 'title' && <Thumbnail title={title} />}
        </>
      }
    >
      {within !== 'title' && (
        <AppText variant="name" numberOfLines={2}>
          {title.name}
        </AppText>
      )}
      <Row gap={6} wraps>
        {stars !== undefined && <Stars count={stars} />}
        <AppText variant="caption" color="muted" style={styles.facts}>
          {joinFacts(
            stars === undefined && 'Unrated',
            mood && MOODS[mood].label,
            within !== 'month' && episodes && plural(episodes, 'episode'),
            minutes === undefined ? 'Minutes unknown' : formatMinutes(minutes),
          )}
        </AppText>
      </Row>
      {note !== '' && (
        <AppText variant="caption" numberOfLines={2}>
          {note.slice(0, NOTE_PREVIEW_LENGTH)}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 30, alignItems: 'center' },
  facts: { flexShrink: 1 },
});
