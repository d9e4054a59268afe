import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { colors, sizes } from '../../constants/theme';
import { useApp } from '../../store/AppProvider';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';

const THRESHOLD = 72;

const underlay =
  (icon: IconName, label: string, backgroundColor: string) => () => (
    <Row aria-hidden gap={4} style={[styles.underlay, { backgroundColor }]}>
      <Icon name={icon} size={20} color="onAccent" />
      <AppText variant="strong" color="onAccent">
        {label}
      </AppText>
    </Row>
  );

const watchedUnderlay = underlay('check', 'Watched', colors.success);
const dropUnderlay = underlay('close', 'Drop', colors.danger);

interface Props {
  onSwipeRight: () => Promise<unknown>;
  onSwipeLeft: () => Promise<unknown>;
  /** A drag can end in a press on the row, which `isSwiping` tells from a tap. */
  children: (isSwiping: () => boolean) => ReactNode;
}

/** The only user of Swipeable, which gesture-handler 3 replaces. Key it, or a list recycles its open state. */
export function SwipeRow({ onSwipeRight, onSwipeLeft, children }: Props) {
  const { hasNativeDriver } = useApp().services;
  const swipeable = useRef<Swipeable>(null);
  const isSwiping = useRef(false);

  // Swipeable names the side that opened, so a drag to the right reports 'left'.
  async function act(openedSide: 'left' | 'right') {
    await (openedSide === 'left' ? onSwipeRight() : onSwipeLeft());
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      useNativeAnimations={hasNativeDriver}
      leftThreshold={THRESHOLD}
      rightThreshold={THRESHOLD}
      renderLeftActions={watchedUnderlay}
      renderRightActions={dropUnderlay}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillClose={() =>
        setTimeout(() => (isSwiping.current = false), 0)
      }
      onSwipeableWillOpen={act}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.row}
    >
      {children(() => isSwiping.current)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -sizes.gutter },
  row: { paddingHorizontal: sizes.gutter, backgroundColor: colors.ground },
  underlay: { minWidth: 120, justifyContent: 'center', paddingHorizontal: 12 },
});
