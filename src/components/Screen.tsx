import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/theme';

interface Props {
  /** The tab bar already keeps a tab clear of the home bar. */
  isTab?: boolean;
  /** Drawn behind everything, also under the status bar. */
  backdrop?: ReactNode;
}

/** Keeps a screen's content clear of the notch, the home bar and the keyboard. */
export function Screen({
  isTab,
  backdrop,
  children,
}: PropsWithChildren<Props>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isTab ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={[styles.content, insets]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground, overflow: 'hidden' },
  content: { flex: 1 },
});
