import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, sizes } from '../constants/theme';
import { useReducedMotion } from '../store/deviceStore';
import {
  dismissNotice,
  useNoticeStore,
  type Notice,
} from '../store/noticeStore';
import { AppText } from './AppText';
import { Column } from './Column';
import { FLOATING_BUTTON_ROOM } from './FloatingButton';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextButton } from './TextButton';

const MOST_SHOWN = 4;
const TONES = {
  error: { name: 'alert-circle', color: 'danger' },
  badge: { name: 'medal', color: 'star' },
} as const;
const STILL = { type: 'timing', duration: 0 } as const;

function Snackbar({
  notice: { key, message, tone, action },
}: {
  notice: Notice;
}) {
  function act() {
    dismissNotice(key);
    action?.run();
  }
  return (
    <Row role="alert" style={[styles.snackbar, !action && styles.untouchable]}>
      {tone && <Icon {...TONES[tone]} size={20} />}
      <AppText
        variant="label"
        numberOfLines={tone ? undefined : 2}
        fills
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <TextButton label={action.label} onPress={act} />}
    </Row>
  );
}

function NoticeStack() {
  const notices = useNoticeStore(state => state.notices);
  return (
    <Column style={styles.stack}>
      {notices.slice(-MOST_SHOWN).map(notice => (
        <Snackbar key={notice.key} notice={notice} />
      ))}
    </Column>
  );
}

const CONFIG: ToastConfig = { notices: () => <NoticeStack /> };

interface Props {
  position: 'top' | 'bottom';
  isOverTabs: boolean;
}

function NoticeToast({ position, isOverTabs }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  useEffect(() => Toast.show({}), []);
  return (
    <Toast
      config={CONFIG}
      type="notices"
      autoHide={false}
      swipeable={false}
      position={position}
      topOffset={top + 8}
      bottomOffset={
        bottom + FLOATING_BUTTON_ROOM + (isOverTabs ? sizes.tabBar : 0)
      }
      animationConfig={isStill ? STILL : undefined}
    />
  );
}

/** One toast that holds all current notices, for as long as there are any. */
export function NoticeHost(props: Props) {
  const hasNotices = useNoticeStore(state => state.notices.length > 0);
  return hasNotices && <NoticeToast {...props} />;
}

const styles = StyleSheet.create({
  stack: { gap: 8, pointerEvents: 'box-none' },
  snackbar: {
    minHeight: sizes.button,
    paddingLeft: 14,
    paddingRight: 6,
    borderWidth: 1,
    borderColor: colors.accentHairline,
    borderRadius: radii.button,
    backgroundColor: colors.chip,
  },
  untouchable: { pointerEvents: 'none' },
  message: { marginVertical: 8 },
});
