import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  eyebrow?: string;
  title: string;
  facts: string;
}

/** A big title over a faint icon. The screen's backdrop gives it its colour. */
export function Hero({ icon, eyebrow, title, facts }: Props) {
  return (
    <View style={styles.hero}>
      <Icon name={icon} size={170} color="watermark" style={styles.watermark} />
      {eyebrow && <AppText variant="label">{eyebrow}</AppText>}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="caption">{facts}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 160, justifyContent: 'flex-end', gap: 4 },
  watermark: { position: 'absolute', top: -8, right: -16 },
});
