import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's height, which is 0 until it is measured, and the `onLayout` that measures it. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  const measureHeight = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A view on a hidden screen reports a size of zero.
    if (layout.width > 0) {
      setHeight(layout.height);
    }
  }, []);
  return [height, measureHeight] as const;
}
