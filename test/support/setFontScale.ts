import {Dimensions} from 'react-native';

/** Sets the phone's text size, where 1 is 100%. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({
    window: {...Dimensions.get('window'), fontScale},
    screen: {...Dimensions.get('screen'), fontScale},
  });
}
