import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Row';

export interface SectionHeadingProps {
  title: string;
  /** A quiet figure at the far end. */
  aside?: string;
}

export function SectionHeading({
  title,
  aside,
  children,
}: PropsWithChildren<SectionHeadingProps>) {
  return (
    <Row wraps style={styles.heading}>
      <AppText role="heading" variant="heading" style={styles.part}>
        {title}
      </AppText>
      {aside && (
        <AppText variant="caption" color="muted" style={styles.part}>
          {aside}
        </AppText>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  part: { flexShrink: 1 },
});
