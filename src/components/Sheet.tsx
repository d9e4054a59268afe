import type { PropsWithChildren } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sheetSurface, sizes } from '../constants/theme';
import { useMotion } from '../hooks/useMotion';
import { useStack } from '../hooks/useStack';
import { AppText } from './AppText';
import { ICON_BUTTON_INSET, IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
}

/** The frame of a bottom sheet. It is as tall as its children, which shrink to fit the screen. */
export function Sheet({ title, subtitle, children }: PropsWithChildren<Props>) {
  const navigation = useStack();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useMotion(0, { from: 320, duration: 240 });
  const close = () => navigation.goBack();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: top + sizes.gutter }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={close}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={close}
        style={[
          styles.sheet,
          { paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="headline" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={close} />
        </Row>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    ...sheetSurface,
  },
  header: {
    padding: sizes.gutter,
    paddingBottom: 12,
    paddingRight: sizes.gutter - ICON_BUTTON_INSET,
  },
  titles: { flex: 1, gap: 2 },
});
