import {useTranslation} from 'react-i18next';

import {Icon, PressableBox, Row, SegmentedControl, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {sizes} from '@theme/metrics';

import {useIsNarrow} from './useIsNarrow';
import type {TransitScreenState} from './useTransitScreen';

export function CityHeader({cityName, screen}: {cityName: string; screen: TransitScreenState}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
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
        <Text variant={isNarrow ? 'section' : 'title'} flexShrink={1} numberOfLines={2}>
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
