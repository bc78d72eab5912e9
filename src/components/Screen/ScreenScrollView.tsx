import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

import {useScrollProps} from '@hooks/useScrollProps';

export function ScreenScrollView({children}: PropsWithChildren) {
  return <ScrollView {...useScrollProps()}>{children}</ScrollView>;
}
