import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The bottom safe area that a screen must clear. On a tab, the tab bar already clears it. */
export function useBottomInset(): number {
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return isOnTab ? 0 : bottom;
}
