import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {Box, Text} from '@components';
import {getMetersPerPixel} from '@domain/MapStyle/camera';
import {getScaleBar} from '@domain/MapStyle/scaleBar';
import {useFormatter} from '@hooks/useFormatter';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import type {ViewportStore} from '../useCameraControl';

const MAX_WIDTH_PX = 110;

export function ScaleBar({viewportStore}: {viewportStore: ViewportStore}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {label, widthPx} = useStore(
    viewportStore,
    useShallow(({center, zoom}) =>
      getScaleBar(getMetersPerPixel(center.lat, zoom), MAX_WIDTH_PX, formatter),
    ),
  );
  return (
    <Box accessible role="img" aria-label={t('map.scale', {distance: label})} marginBottom="xxs">
      <Text
        variant="micro"
        textShadowColor="surface"
        textShadowRadius={3}
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {label}
      </Text>
      <Box width={widthPx} height={6} borderWidth={1.5} borderTopWidth={0} borderColor="text" />
    </Box>
  );
}
