import { AccessibilityInfo, AppState } from 'react-native';
import { create } from 'zustand';
import { currentDay } from '../utils/clock';

const MINUTE_MS = 60_000;

const useDeviceStore = create(() => ({
  today: currentDay(),
  reducesMotion: false,
}));

export const useToday = () => useDeviceStore(state => state.today);

export const useReducedMotion = () =>
  useDeviceStore(state => state.reducesMotion);

/** Follows the phone's date and motion setting until the returned function is called. */
export function watchDevice(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  // Looking on each minute catches midnight in any zone, and a clock that was changed.
  function checkDay() {
    clearTimeout(timer);
    useDeviceStore.setState({ today: currentDay() });
    timer = setTimeout(checkDay, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  const setMotion = (reducesMotion: boolean) =>
    useDeviceStore.setState({ reducesMotion });

  checkDay();
  AccessibilityInfo.isReduceMotionEnabled().then(setMotion);
  const subscriptions = [
    AppState.addEventListener('change', checkDay),
    AccessibilityInfo.addEventListener('reduceMotionChanged', setMotion),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach(subscription => subscription.remove());
  };
}
