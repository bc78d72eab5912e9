import {useState} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {COLLAPSED_INDEX, EXPANDED_INDEX, RESTING_INDEX} from './snapHeights';

/** The state of a controlled `BottomSheet`: its `index`, `onChange` and `animatedIndex`. */
export function useSnapIndex() {
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);
  const animatedIndex = useSharedValue(RESTING_INDEX);

  // `onChange` follows an animation, and a drag that ends at either limit needs none.
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex && (index === COLLAPSED_INDEX || index === EXPANDED_INDEX)) {
        scheduleOnRN(setSnapIndex, index);
      }
    },
  );

  return {snapIndex, setSnapIndex, animatedIndex};
}
