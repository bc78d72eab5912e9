import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {type BoxProps, SegmentedControl} from '@components';

import type {RoutePlanner} from './useRoutePlannerScreen';

const MIN_WIDTH_WITH_ICONS = 375;
const MODES = [
  {value: 'car', icon: 'directions-car'},
  {value: 'walk', icon: 'directions-walk'},
] as const;

export function TravelModeControl({planner, ...boxProps}: BoxProps & {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const hasIcons = useSafeAreaFrame().width >= MIN_WIDTH_WITH_ICONS;

  return (
    <SegmentedControl
      aria-label={t('planner.mode.label')}
      options={MODES.map(({value, icon}) => ({
        value,
        label: t(`planner.mode.${value}`),
        icon: hasIcons ? icon : undefined,
      }))}
      value={planner.mode}
      onChange={planner.setMode}
      {...boxProps}
    />
  );
}
