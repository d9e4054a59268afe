import { StyleSheet, View } from 'react-native';
import { BADGES } from '../../constants/badges';
import { colors, radii } from '../../constants/theme';
import { badgeStandings, type BadgeStanding } from '../../domain/badges';
import { useToday } from '../../store/deviceStore';
import { useLibrary } from '../../store/LibraryProvider';
import { localDayOf } from '../../utils/clock';
import { formatDate, formatShare } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

function standingText(badge: BadgeStanding): string {
  if ('earnedAt' in badge) {
    return `Earned ${formatDate(localDayOf(badge.earnedAt))}`;
  }
  return `Locked · ${badge.need > 0 ? formatShare(badge.have, badge.need) : 'goal is off'}`;
}

function BadgeTile({ badge }: { badge: BadgeStanding }) {
  const { label, earnedBy, icon } = BADGES[badge.id];
  const isEarned = 'earnedAt' in badge;
  return (
    <View
      role="listitem"
      accessible
      style={[styles.tile, isEarned && styles.earned]}
    >
      <Row style={styles.icons}>
        <Icon name={icon} size={28} color={isEarned ? 'accent' : 'faint'} />
        <Icon
          name={isEarned ? 'check-circle' : 'lock-outline'}
          size={16}
          color={isEarned ? 'accent' : 'faint'}
        />
      </Row>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color="muted" style={styles.earnedBy}>
        {earnedBy}
      </AppText>
      {!isEarned && badge.need > 0 && (
        <ProgressBar label={label} fraction={badge.have / badge.need} />
      )}
      <AppText variant="tag" color={isEarned ? 'accentText' : 'muted'}>
        {standingText(badge)}
      </AppText>
    </View>
  );
}

export function BadgeGrid() {
  const library = useLibrary();
  const badges = badgeStandings(library, useToday());
  return (
    <Card
      title="Badges"
      aside={formatShare(library.badges.length, badges.length)}
    >
      <View role="list" style={styles.grid}>
        {badges.map(badge => (
          <BadgeTile key={badge.id} badge={badge} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    gap: 5,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: radii.button,
    backgroundColor: colors.chip,
  },
  earned: {
    borderColor: colors.accentHairline,
    backgroundColor: colors.accentTint,
  },
  icons: { alignItems: 'flex-start', justifyContent: 'space-between' },
  earnedBy: { flexGrow: 1 },
});
