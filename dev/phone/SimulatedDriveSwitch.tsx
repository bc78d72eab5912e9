import {Pressable, StyleSheet, Text} from 'react-native';
import {useStore} from 'zustand';

import {lightColors} from '@theme/colors';
import {sizes, spacing} from '@theme/metrics';
import {typography} from '@theme/typography';

import type {SimulatedDrive} from './simulatedDrive';

/** A tab on the screen's left edge, because a staging build has no developer menu. */
export function SimulatedDriveSwitch({store}: Pick<SimulatedDrive, 'store'>) {
  const {isEnabled} = useStore(store);

  return (
    <Pressable
      role="switch"
      aria-label="Simulated drive"
      aria-checked={isEnabled}
      hitSlop={{right: spacing.lg}}
      onPress={() => store.setState({isEnabled: !isEnabled})}
      style={[styles.tab, isEnabled && styles.enabledTab]}>
      <Text style={styles.label}>{isEnabled ? 'SIM' : 'GPS'}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '40%',
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderTopRightRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
    backgroundColor: lightColors.surface,
    opacity: 0.6,
  },
  enabledTab: {backgroundColor: lightColors.accent, opacity: 1},
  label: {...typography.micro, color: lightColors.text},
});
