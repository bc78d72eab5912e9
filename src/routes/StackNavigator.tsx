import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {AboutScreen} from '@screens/AboutScreen/AboutScreen';
import {ArticleScreen} from '@screens/ArticleScreen/ArticleScreen';
import {BatteryNoticeScreen} from '@screens/BatteryNoticeScreen/BatteryNoticeScreen';
import {BookingScreen} from '@screens/BookingScreen/BookingScreen';
import {BookmarkEditorScreen} from '@screens/BookmarkEditorScreen/BookmarkEditorScreen';
import {HotelsScreen} from '@screens/HotelsScreen/HotelsScreen';
import {ImportExportScreen} from '@screens/ImportExportScreen/ImportExportScreen';
import {MapPackScreen} from '@screens/MapPackScreen/MapPackScreen';
import {NavigationScreen} from '@screens/NavigationScreen/NavigationScreen';
import {PinPickerScreen} from '@screens/PinPickerScreen/PinPickerScreen';
import {RoutePlannerScreen} from '@screens/RoutePlannerScreen/RoutePlannerScreen';
import type {StackParams} from '@screens/screenParams';
import {SearchScreen} from '@screens/SearchScreen/SearchScreen';
import {SettingsScreen} from '@screens/SettingsScreen/SettingsScreen';
import {TrackDetailScreen} from '@screens/TrackDetailScreen/TrackDetailScreen';
import {UpgradeScreen} from '@screens/UpgradeScreen/UpgradeScreen';

import {STACK_SCREEN_OPTIONS} from './stackScreenOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{animation: 'fade'}} />
      <Stack.Screen name="PinPicker" component={PinPickerScreen} />
      <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
      <Stack.Screen
        name="Navigation"
        component={NavigationScreen}
        options={{gestureEnabled: false}}
      />
      <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
      <Stack.Screen name="BatteryNotice" component={BatteryNoticeScreen} />
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Hotels" component={HotelsScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="BookmarkEditor" component={BookmarkEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="MapPack" component={MapPackScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen
        name="Upgrade"
        component={UpgradeScreen}
        options={{animation: 'slide_from_bottom'}}
      />
    </Stack.Navigator>
  );
}
