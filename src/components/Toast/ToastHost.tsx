import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useContainer} from '@hooks/useContainer';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {shadows, sizes, spacing} from '@theme/metrics';

import {IconTile} from '../IconTile/IconTile';
import {PressableBox} from '../PressableBox/PressableBox';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const TONE_ICONS = {success: 'check', danger: 'priority-high'} as const;

export function ToastHost() {
  const {toast, hideToast} = useStore(useContainer().toastStore);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action || toast.tone === 'danger';
    const timer = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const {message, tone = 'neutral', action} = toast;

  return (
    <Row
      role="alert"
      position="absolute"
      left={insets.left + spacing.lg}
      right={insets.right + spacing.lg}
      bottom={insets.bottom + sizes.tabBar + spacing.xxl}
      flexWrap={isLargeText ? 'wrap' : 'nowrap'}
      justifyContent="flex-end"
      columnGap="md"
      minHeight={sizes.button}
      paddingHorizontal="lg"
      borderRadius="control"
      backgroundColor="inverseSurface"
      style={shadows.floating}>
      {tone !== 'neutral' && <IconTile icon={TONE_ICONS[tone]} tone={tone} size={28} isRound />}
      <Text
        variant="label"
        color="onInverseSurface"
        flex={1}
        minWidth={isLargeText ? '75%' : 0}
        marginVertical="md">
        {message}
      </Text>
      {action && (
        <PressableBox
          minHeight={sizes.touchTarget}
          minWidth={sizes.touchTarget}
          alignItems="center"
          justifyContent="center"
          onPress={() => {
            hideToast();
            action.onPress();
          }}>
          <Text variant="action" color="inversePrimary">
            {action.label}
          </Text>
        </PressableBox>
      )}
    </Row>
  );
}
