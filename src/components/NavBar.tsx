import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import { useStack } from '../hooks/useStack';
import { AppText } from './AppText';
import { Column } from './Column';
import { ICON_BUTTON_INSET, IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title?: string;
  isModal?: boolean;
}

/** The way back, a title, and icon buttons as children. */
export function NavBar({ title, isModal, children }: PropsWithChildren<Props>) {
  const navigation = useStack();
  return (
    <Column style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      {title && (
        <AppText role="heading" variant="heading" isCentred fills>
          {title}
        </AppText>
      )}
      <Row gap={0} style={styles.actions}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.gutter - ICON_BUTTON_INSET,
  },
  actions: { minWidth: sizes.touch },
});
