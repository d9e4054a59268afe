import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { colors } from '../constants/theme';
import { DayScreen } from '../screens/DayScreen';
import { EntryEditorScreen } from '../screens/EntryEditorScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { LogFilterScreen } from '../screens/LogFilterScreen';
import { PasteListScreen } from '../screens/PasteListScreen';
import { QueueSortScreen } from '../screens/QueueSortScreen';
import { QuickLogScreen } from '../screens/QuickLogScreen';
import { RecommenderScreen } from '../screens/RecommenderScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TitleDetailScreen } from '../screens/TitleDetailScreen';
import { TitleEditorScreen } from '../screens/TitleEditorScreen';
import { TonightPickScreen } from '../screens/TonightPickScreen';
import { TonightWishScreen } from '../screens/TonightWishScreen';
import { YearReviewScreen } from '../screens/YearReviewScreen';
import { Main } from './Main';
import { isSheet } from './sheetRoutes';
import { stackLayout } from './StackLayout';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
  },
};

const PAGE: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  // Going back by a swipe from anywhere would fight sliders and chip rows.
  fullScreenGestureEnabled: false,
};
const EDITOR: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};
const SHEET: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: colors.clear },
};

export function AppNavigator() {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={({ route }) => (isSheet(route) ? SHEET : PAGE)}
        screenLayout={stackLayout}
      >
        <Stack.Screen name="Main" component={Main} />
        <Stack.Screen name="TitleDetail" component={TitleDetailScreen} />
        <Stack.Screen name="TonightPick" component={TonightPickScreen} />
        <Stack.Screen name="YearReview" component={YearReviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />

        <Stack.Group screenOptions={EDITOR}>
          <Stack.Screen name="TitleEditor" component={TitleEditorScreen} />
          <Stack.Screen name="PasteList" component={PasteListScreen} />
          <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        </Stack.Group>

        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen name="QuickLog" component={QuickLogScreen} />
        <Stack.Screen name="QueueSort" component={QueueSortScreen} />
        <Stack.Screen name="LogFilter" component={LogFilterScreen} />
        <Stack.Screen name="TonightWish" component={TonightWishScreen} />
        <Stack.Screen name="Recommender" component={RecommenderScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
