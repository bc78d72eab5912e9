import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import type {ViewStyle} from 'react-native';

import {Box, type IconName, TabBar} from '@components';
import {BookmarksScreen} from '@screens/BookmarksScreen/BookmarksScreen';
import {ExploreScreen} from '@screens/ExploreScreen/ExploreScreen';
import {MapScreen} from '@screens/MapScreen/MapScreen';
import type {TabParams} from '@screens/screenParams';
import {TrackerScreen} from '@screens/TrackerScreen/TrackerScreen';
import {TransitScreen} from '@screens/TransitScreen/TransitScreen';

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
  const tabs = (state.routeNames as (keyof TabParams)[]).map((name, index) => ({
    label: t(`common.tabs.${name}`),
    icon: TAB_ICONS[name],
    isActive: index === state.index,
    onPress: () => navigation.navigate(name),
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
      <Tab.Screen name="Transit" component={TransitScreen} />
      <Tab.Screen name="Tracker" component={TrackerScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Bookmarks" component={BookmarksScreen} />
    </Tab.Navigator>
  );
}
