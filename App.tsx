import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/types';
import { AppProvider } from './src/store/AppProvider';

export default function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <AppProvider services={services}>
          <CrashBoundary>
            <AppNavigator />
          </CrashBoundary>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
