import {createBox} from '@shopify/restyle';
import {type ComponentProps, useState} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import type {Theme} from '@theme/theme';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

const ThemedPressable = createBox<Theme, PressableProps>(Pressable);

export type PressableBoxProps = Omit<
  ComponentProps<typeof ThemedPressable>,
  'onPressIn' | 'onPressOut'
>;

/** A Box that acts as a button and dims while pressed or disabled. */
export function PressableBox(props: PressableBoxProps) {
  const [isPressed, setIsPressed] = useState(false);
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;

  return (
    <ThemedPressable
      role="button"
      opacity={props.disabled ? DISABLED_OPACITY : enabledOpacity}
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
