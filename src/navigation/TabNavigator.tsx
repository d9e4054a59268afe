import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { colors, sizes, textStyles } from '../constants/theme';
import { useIsCovered } from '../hooks/useIsCovered';
import { HomeScreen } from '../screens/HomeScreen';
import { LedgerScreen } from '../screens/LedgerScreen';
import { LogScreen } from '../screens/LogScreen';
import { QueueScreen } from '../screens/QueueScreen';
import { LibraryProvider } from '../store/LibraryProvider';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const withIcons = (
  active: IconName,
  resting: IconName,
): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? active : resting}
      color={focused ? 'text' : 'faint'}
      size={26}
    />
  ),
});

function TabLayout({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>) {
  const { key } = useRoute();
  const isSelected = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  return (
    <LibraryProvider isPaused={isCovered || !isSelected}>
      {children}
    </LibraryProvider>
  );
}

const tabLayout =
  (isCovered: boolean) =>
  ({ children }: PropsWithChildren) => (
    <TabLayout isCovered={isCovered}>{children}</TabLayout>
  );

export function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={tabLayout(useIsCovered())}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.faint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.tag,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom }],
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={withIcons('home', 'home-outline')}
      />
      <Tabs.Screen
        name="Queue"
        component={QueueScreen}
        options={withIcons('bookmark-multiple', 'bookmark-multiple-outline')}
      />
      <Tabs.Screen
        name="Log"
        component={LogScreen}
        options={withIcons('notebook', 'notebook-outline')}
      />
      <Tabs.Screen
        name="Ledger"
        component={LedgerScreen}
        options={withIcons('chart-box', 'chart-box-outline')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.ground, borderTopWidth: 0, paddingTop: 6 },
});
