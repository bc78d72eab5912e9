import {useTranslation} from 'react-i18next';

import {Box, Icon, PressableBox, Row, Text} from '@components';
import {useSettings} from '@hooks/useSettings';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';
import type {MapLayerVisibility} from '@types';

import {LayerThumbnail} from './LayerThumbnail';
import {MapSheet, type SheetCallbacks} from './MapSheet';

const LAYERS = ['streets', 'transit', 'pois'] as const;
const THUMBNAIL_HEIGHT = 92;

function LayerToggle({layer}: {layer: keyof MapLayerVisibility}) {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  const isVisible = settings.mapLayers[layer];
  const label = t(`map.layers.${layer}`);
  return (
    <PressableBox
      role="checkbox"
      aria-label={label}
      aria-checked={isVisible}
      onPress={() => updateSettings({mapLayers: {...settings.mapLayers, [layer]: !isVisible}})}
      flex={1}
      gap="sm">
      <Box
        height={THUMBNAIL_HEIGHT}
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
      <Text
        variant="label"
        color={isVisible ? 'primary' : 'textSecondary'}
        textAlign="center"
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {label}
      </Text>
    </PressableBox>
  );
}

export function LayersSheet(sheetProps: SheetCallbacks) {
  const {t} = useTranslation();
  return (
    <MapSheet {...sheetProps} title={t('map.layers.title')} subtitle={t('map.layers.subtitle')}>
      <Row alignItems="flex-start" gap="md" padding="lg" paddingBottom="sm">
        {LAYERS.map(layer => (
          <LayerToggle key={layer} layer={layer} />
        ))}
      </Row>
    </MapSheet>
  );
}
