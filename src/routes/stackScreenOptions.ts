import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // A full-screen back gesture would compete with maps, sliders and swipeable rows.
  fullScreenGestureEnabled: false,
};
