import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { ICON_BUTTON_INSET } from './IconButton';
import { Row } from './Row';

/** A tab's title, with its icon buttons as children. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Row gap={0} style={styles.header}>
      <AppText role="heading" variant="title" fills>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingTop: 8, marginRight: -ICON_BUTTON_INSET },
});
