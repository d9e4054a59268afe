import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii } from '../../constants/theme';
import { entriesMissingFrom } from '../../domain/backupStatus';
import { useApp } from '../../store/AppProvider';
import type { Backup } from '../../transfer/backup';
import type { Library } from '../../types/library';
import { localDayOf } from '../../utils/clock';
import { formatDate, formatEntries, plural } from '../../utils/format';
import { AppText } from '../AppText';
import { Remark } from '../Remark';

const countsOf = ({ titles, entries, badges }: Library) => [
  plural(titles.length, 'title'),
  formatEntries(entries.length),
  plural(badges.length, 'badge'),
];

function Side({
  name,
  when,
  lines,
}: {
  name: string;
  when: string;
  lines: string[];
}) {
  return (
    <View role="group" aria-label={name} style={styles.side}>
      <AppText variant="heading">{name}</AppText>
      <AppText variant="caption" color="muted">
        {when}
      </AppText>
      <AppText>{lines.join('\n')}</AppText>
    </View>
  );
}

export function BackupComparison({ backup }: { backup: Backup }) {
  const { status, library } = useStore(useApp().store.state);
  const isReadable = status === 'ready';
  const missing = entriesMissingFrom(backup.library, library);
  return (
    <>
      <View style={styles.sides}>
        <Side
          name="Backup"
          when={formatDate(localDayOf(backup.savedAt))}
          lines={countsOf(backup.library)}
        />
        <Side
          name="This phone"
          when="Now"
          lines={isReadable ? countsOf(library) : ['Unreadable']}
        />
      </View>
      {!isReadable && (
        <Remark
          tone="warning"
          text="Restoring replaces the unreadable data for good. Export the raw data first if you may want it."
        />
      )}
      {missing > 0 && (
        <Remark
          tone="warning"
          text={`The backup lacks ${formatEntries(missing)} that this phone has.`}
        />
      )}
      {missing === 0 && library.entries.length > 0 && (
        <AppText color="muted">
          The backup lacks none of this phone’s entries.
        </AppText>
      )}
      <AppText color="muted">
        Your library, goals and badges will be exactly as they were when the
        backup was saved.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  side: {
    flexGrow: 1,
    minWidth: '45%',
    gap: 4,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.chip,
  },
});
