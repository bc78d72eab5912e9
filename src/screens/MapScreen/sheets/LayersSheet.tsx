import {useTranslation} from 'react-i18next';

import {Box, Icon, PressableBox, Text} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useSettings} from '@hooks/useSettings';
import type {MapLayerVisibility} from '@types';

import {LayerThumbnail} from './LayerThumbnail';
import {MapSheet, type SheetCallbacks} from './MapSheet';

const LAYERS = ['streets', 'transit', 'pois'] as const;

/** With large text, each label moves from below its thumbnail to its side. */
const TOGGLE_LAYOUTS = {
  tile: {toggle: {flex: 1, gap: 'sm'}, thumbnail: {height: 92}, label: {textAlign: 'center'}},
  row: {
    toggle: {flexDirection: 'row', alignItems: 'center', gap: 'lg'},
    thumbnail: {width: 92, height: 72},
    label: {flex: 1},
  },
} as const;

function LayerToggle({layer}: {layer: keyof MapLayerVisibility}) {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  const isVisible = settings.mapLayers[layer];
  const layout = TOGGLE_LAYOUTS[useIsLargeText() ? 'row' : 'tile'];
  const label = t(`map.layers.${layer}`);
  return (
    <PressableBox
      role="checkbox"
      aria-label={label}
      aria-checked={isVisible}
      onPress={() => updateSettings({mapLayers: {...settings.mapLayers, [layer]: !isVisible}})}
      {...layout.toggle}>
      <Box
        {...layout.thumbnail}
        padding="xxs"
        borderWidth={2}
        borderRadius="control"
        borderColor={isVisible ? 'primary' : 'divider'}>
        <LayerThumbnail layer={layer} />
        {isVisible && (
          <Box
            position="absolute"
            top={6}
            right={6}
            padding="xs"
            borderRadius="pill"
            backgroundColor="primary">
            <Icon name="check" color="onPrimary" size={15} />
          </Box>
        )}
      </Box>
      <Text variant="label" color={isVisible ? 'primary' : 'textSecondary'} {...layout.label}>
        {label}
      </Text>
    </PressableBox>
  );
}

export function LayersSheet(sheetProps: SheetCallbacks) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <MapSheet {...sheetProps} title={t('map.layers.title')} subtitle={t('map.layers.subtitle')}>
      <Box
        flexDirection={isLargeText ? 'column' : 'row'}
        gap="md"
        paddingHorizontal="lg"
        paddingVertical="sm">
        {LAYERS.map(layer => (
          <LayerToggle key={layer} layer={layer} />
        ))}
      </Box>
    </MapSheet>
  );
}
