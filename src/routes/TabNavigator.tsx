import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import type {ViewStyle} from 'react-native';

import {Box, type IconName, TabBar} from '@components';
import {BookmarksScreen} from '@screens/BookmarksScreen/BookmarksScreen';
import {ExploreScreen} from '@screens/ExploreScreen/ExploreScreen';
import {MapScreen} from '@screens/MapScreen/MapScreen';
import type {TabParams} from '@screens/screenParams';

import {TrackerNavigator} from './TrackerNavigator';
import {TransitNavigator} from './TransitNavigator';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Transit: 'directions-subway',
  Tracker: 'directions-run',
  Explore: 'explore',
  Bookmarks: 'bookmark',
};

function NavigatorTabBar({state, descriptors, navigation}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {tabBarStyle} = descriptors[state.routes[state.index].key].options;

  function pressTab(index: number): void {
    const {key, name} = state.routes[index];
    const isActive = index === state.index;
    // The stack inside an active tab returns to its first screen on this event.
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
      data: {behavior: {popToTop: isActive, scrollToTop: isActive}},
    });
    if (!isActive && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  const tabs = (state.routeNames as (keyof TabParams)[]).map((name, index) => ({
    label: t(`common.tabs.${name}`),
    icon: TAB_ICONS[name],
    isActive: index === state.index,
    onPress: () => pressTab(index),
  }));

  return (
    <Box style={tabBarStyle as ViewStyle}>
      <TabBar tabs={tabs} />
    </Box>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <NavigatorTabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Transit" component={TransitNavigator} />
      <Tab.Screen name="Tracker" component={TrackerNavigator} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Bookmarks" component={BookmarksScreen} />
    </Tab.Navigator>
  );
}
