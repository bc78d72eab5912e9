import {type PropsWithChildren, type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {PressableBox} from '../PressableBox/PressableBox';
import {Text} from '../Text/Text';

interface SwipeableCardProps extends PropsWithChildren {
  /** A control beside the pressable content. */
  accessory?: ReactNode;
  onPress(): void;
  onDelete(): void;
}

/** A list card that reveals Delete when swiped left. Screen readers get Delete as an action. */
export function SwipeableCard({accessory, onPress, onDelete, children}: SwipeableCardProps) {
  const {t} = useTranslation();
  // The card follows the finger, so the end of a swipe can also count as a press.
  const isSwipedRef = useRef(false);

  const renderDeleteButton = () => (
    <PressableBox
      aria-hidden
      onPress={onDelete}
      width={84}
      margin="xxs"
      marginLeft="sm"
      gap="xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="card"
      backgroundColor="danger">
      <Icon name="delete" color="onDanger" />
      <Text variant="label" color="onDanger" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {t('common.delete')}
      </Text>
    </PressableBox>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      containerStyle={styles.container}
      renderRightActions={renderDeleteButton}>
      <Card flexDirection="row" alignItems="center">
        <PressableBox
          flex={1}
          onPress={() => !isSwipedRef.current && onPress()}
          accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
          onAccessibilityAction={onDelete}>
          {children}
        </PressableBox>
        {accessory}
      </Card>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({container: {overflow: 'visible'}});
