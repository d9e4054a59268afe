import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const LONG_TITLE = 60;

interface Props {
  /** Takes whatever height the screen has to spare. */
  isTall?: boolean;
  icon: IconName;
  eyebrow?: string;
  title: string;
  facts: string;
}

/** A big title over a faint icon. The screen's backdrop gives it its colour. */
export function Hero({ isTall, icon, eyebrow, title, facts }: Props) {
  return (
    <View style={[styles.hero, isTall && styles.tall]}>
      <Icon
        name={icon}
        size={isTall ? 260 : 170}
        color="watermark"
        style={styles.watermark}
      />
      {eyebrow && <AppText variant="label">{eyebrow}</AppText>}
      <AppText
        role="heading"
        variant={title.length > LONG_TITLE ? 'headline' : 'title'}
      >
        {title}
      </AppText>
      <AppText variant="caption">{facts}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 160, justifyContent: 'flex-end', gap: 4 },
  tall: { flexGrow: 1 },
  watermark: { position: 'absolute', top: -8, right: -16 },
});
