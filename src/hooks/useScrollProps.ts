import type {ScrollViewProps} from 'react-native';

import {sizes, spacing} from '@theme/metrics';

import {useBottomInset} from './useBottomInset';

/** Gutters, bottom safe area and keyboard handling for a screen's ScrollView or list. */
export function useScrollProps() {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: sizes.screenGutter,
      paddingTop: spacing.xs,
      paddingBottom: useBottomInset() + spacing.lg,
    },
  } satisfies ScrollViewProps;
}
