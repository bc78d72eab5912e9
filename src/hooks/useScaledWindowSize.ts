import {useWindowDimensions} from 'react-native';

/** The window's size divided by the font scale: the room that it has for text. */
export function useScaledWindowSize() {
  const {width, height, fontScale} = useWindowDimensions();
  return {width: width / fontScale, height: height / fontScale};
}
