import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Icon, PressableBox, Row, SegmentedControl, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';

import type {TransitScreenState} from './useTransitScreen';

/** Below this window width, the city's name shrinks to fit beside the mode switch. */
const NARROW_WIDTH = 360;

export function CityHeader({cityName, screen}: {cityName: string; screen: TransitScreenState}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {width} = useWindowDimensions();
  const {modes, schematic} = screen;

  return (
    <Row
      columnGap="sm"
      flexWrap={isLargeText ? 'wrap' : 'nowrap'}
      justifyContent="space-between"
      paddingHorizontal="lg"
      paddingVertical="sm">
      <PressableBox
        aria-label={t('transit.city.change', {name: cityName})}
        onPress={() => screen.openSheet({kind: 'cities'})}
        flexDirection="row"
        alignItems="center"
        flexShrink={1}
        minHeight={sizes.touchTarget}>
        <Text variant={width < NARROW_WIDTH ? 'section' : 'title'} flexShrink={1} numberOfLines={2}>
          {cityName}
        </Text>
        <Icon name="expand-more" color="primary" size={26} />
      </PressableBox>
      {schematic && modes.length > 1 && (
        <SegmentedControl
          options={modes.map(mode => ({value: mode, label: t(`transit.modes.${mode}`)}))}
          value={schematic.mode}
          onChange={screen.setMode}
        />
      )}
    </Row>
  );
}
