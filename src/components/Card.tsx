import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

interface Props extends Partial<SectionHeadingProps> {
  /** A switch beside the title. */
  control?: ReactNode;
}

export function Card({
  title,
  aside,
  control,
  children,
}: PropsWithChildren<Props>) {
  return (
    <View
      role={title ? 'group' : undefined}
      aria-label={title}
      style={styles.card}
    >
      {title && (
        <SectionHeading title={title} aside={aside}>
          {control}
        </SectionHeading>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
