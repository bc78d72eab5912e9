import type {ComponentProps, PropsWithChildren} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '@theme/metrics';

import {ModalOverlay} from '../ModalOverlay/ModalOverlay';
import {SheetHeader} from './SheetHeader';
import {SheetPanel} from './SheetPanel';

interface ModalSheetProps extends PropsWithChildren, ComponentProps<typeof SheetHeader> {
  /** Keeps the height constant, for content that is filtered while typing. */
  isFullHeight?: boolean;
}

/** A picker over the current screen, visible while it is mounted. Its content must scroll. */
export function ModalSheet({isFullHeight, children, ...headerProps}: ModalSheetProps) {
  const {top, bottom, left, right} = useSafeAreaInsets();

  return (
    <ModalOverlay justifyContent="flex-end" onDismiss={headerProps.onClose}>
      <SheetPanel
        flexGrow={isFullHeight ? 1 : 0}
        flexShrink={1}
        gap="sm"
        paddingTop="lg"
        style={{
          marginTop: top + spacing.lg,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
        }}>
        <SheetHeader {...headerProps} />
        {children}
      </SheetPanel>
    </ModalOverlay>
  );
}
