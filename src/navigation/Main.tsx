import { useStore } from 'zustand';
import { ErrorScreen } from '../screens/ErrorScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useApp } from '../store/AppProvider';
import { TabNavigator } from './TabNavigator';

/** The bottom of the stack. It is one route, so a restore or import above it stays open as it changes. */
export function Main() {
  const { state } = useApp().store;
  const status = useStore(state, current => current.status);
  const isOnboarded = useStore(
    state,
    current => current.library.settings.onboarded,
  );
  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'failed') {
    return <ErrorScreen />;
  }
  return isOnboarded ? <TabNavigator /> : <WelcomeScreen />;
}
