import {useMemo} from 'react';

import {createMapStyle, getPressableLayerIds, MAP_FLAVORS} from '@domain/MapStyle/mapStyle';
import {createOverlayResolver, type Overlay} from '@domain/MapStyle/overlays/overlay';
import {useLanguage} from '@hooks/useLanguage';
import {usePack} from '@hooks/usePack';
import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';
import type {ColorScheme} from '@types';

/** The style and overlays for the renderer. Each keeps its identity while it is unchanged. */
export function useMapLayers(overlays: Overlay[], colorScheme: ColorScheme, isGuidance: boolean) {
  const {glyphsUrl, spriteUrl, getTileSource} = useServices().mapRenderer;
  const {tilesPath} = usePack();
  const {mapLayers, units} = useSettings().settings;
  const {streets, transit, pois} = mapLayers;
  const language = useLanguage();

  const mapStyle = useMemo(
    () =>
      createMapStyle({
        colorScheme,
        language,
        units,
        visibility: {streets, transit, pois},
        isGuidance,
        tileSource: getTileSource(tilesPath),
        glyphsUrl,
        spriteUrl,
      }),
    [
      colorScheme,
      language,
      units,
      streets,
      transit,
      pois,
      isGuidance,
      getTileSource,
      tilesPath,
      glyphsUrl,
      spriteUrl,
    ],
  );

  const resolveOverlay = useMemo(
    () => createOverlayResolver(MAP_FLAVORS[colorScheme]),
    [colorScheme],
  );
  const pressableOverlayLayerIds = overlays
    .filter(overlay => overlay.isPressable)
    .flatMap(overlay => resolveOverlay(overlay).layers.map(({id}) => id));

  return {
    mapStyle,
    overlays: overlays.map(resolveOverlay),
    pressableLayerIds: [...pressableOverlayLayerIds, ...getPressableLayerIds(mapStyle)],
  };
}
