import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';

import {Box} from '../Box/Box';

interface ModalOverlayProps extends PropsWithChildren {
  justifyContent: 'center' | 'flex-end';
  onDismiss(): void;
}

/** A scrim over the whole app. A tap on it or Android's back button calls `onDismiss`. */
export function ModalOverlay({justifyContent, onDismiss, children}: ModalOverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present a modal while another one is animating out.
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}>
      <Box flex={1} backgroundColor="scrim">
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, {justifyContent}]}>
          <Pressable
            accessible={false}
            focusable={false}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
          {children}
        </KeyboardAvoidingView>
      </Box>
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
