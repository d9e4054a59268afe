import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../../constants/statuses';
import { colors, radii } from '../../constants/theme';
import type { Title } from '../../types/library';
import { AppText } from '../AppText';

const LOOKS = {
  queued: { ink: 'muted', backgroundColor: colors.chip },
  watching: { ink: 'accentText', backgroundColor: colors.accentTint },
  watched: { ink: 'success', backgroundColor: colors.successTint },
  dropped: { ink: 'danger', backgroundColor: colors.chip },
} as const;

export function StatusTag({ title: { status, isOneOff } }: { title: Title }) {
  const { ink, backgroundColor } = LOOKS[status];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <AppText variant="tag" color={ink}>
        {isOneOff ? 'One-off' : STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.round },
});
