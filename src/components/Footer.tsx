import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Column';

/** Buttons that stay under the thumb while the rest scrolls. */
export function Footer({ children }: PropsWithChildren) {
  return <Column style={styles.footer}>{children}</Column>;
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingTop: 8, paddingBottom: 16 },
});
