import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {TrackerStackParams} from '@screens/screenParams';
import {TrackerScreen} from '@screens/TrackerScreen/TrackerScreen';
import {TracksScreen} from '@screens/TracksScreen/TracksScreen';

import {STACK_SCREEN_OPTIONS} from './stackScreenOptions';

const Stack = createNativeStackNavigator<TrackerStackParams>();

export function TrackerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="TrackerHome" component={TrackerScreen} />
      <Stack.Screen name="Tracks" component={TracksScreen} />
    </Stack.Navigator>
  );
}
