import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {TransitStackParams} from '@screens/screenParams';
import {TransitLineScreen} from '@screens/TransitLineScreen/TransitLineScreen';
import {TransitScreen} from '@screens/TransitScreen/TransitScreen';
import {TransitTripScreen} from '@screens/TransitTripScreen/TransitTripScreen';

import {STACK_SCREEN_OPTIONS} from './stackScreenOptions';

const Stack = createNativeStackNavigator<TransitStackParams>();

export function TransitNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="TransitHome" component={TransitScreen} />
      <Stack.Screen name="TransitTrip" component={TransitTripScreen} />
      <Stack.Screen name="TransitLine" component={TransitLineScreen} />
    </Stack.Navigator>
  );
}
