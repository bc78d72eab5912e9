import type {
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {ColorScheme, Language, MapLayerVisibility, Units} from '@types';

import {dayFlavor} from './dayFlavor';
import type {MapFlavor} from './flavor';
import {createBoundaryLayers, createGroundLayers} from './layers/groundLayers';
import {createPlaceLayers, createWaterLabelLayers, PLACE_LAYER_IDS} from './layers/placeLayers';
import {createPeakLayer, createPoiLayers, POI_LAYER_IDS} from './layers/poiLayers';
import {
  createHouseNumberLayer,
  createOnewayLayer,
  createRoadNameLayers,
  createShieldLayers,
} from './layers/roadLabelLayers';
import {createRoadLayers} from './layers/roadLayers';
import {TILE_SOURCE_ID} from './layers/tileLayer';
import {
  createTransitLabelLayers,
  createTransitLineLayers,
  STATION_LAYER_IDS,
} from './layers/transitLayers';
import {nightFlavor} from './nightFlavor';
import {
  getSlotLayerId,
  type OverlaySlot,
  SLOTS_ABOVE_LABELS,
  SLOTS_BELOW_LABELS,
} from './overlays/overlay';

export const MAP_FLAVORS: Record<ColorScheme, MapFlavor> = {light: dayFlavor, dark: nightFlavor};

const PRESSABLE_LAYER_IDS = [...POI_LAYER_IDS, ...STATION_LAYER_IDS, ...PLACE_LAYER_IDS];

export interface MapStyleOptions {
  colorScheme: ColorScheme;
  language: Language;
  units: Units;
  visibility: MapLayerVisibility;
  /** Leaves out what distracts a driver, and shows the streets whatever `visibility` says. */
  isGuidance: boolean;
  tileSource: VectorSourceSpecification;
  glyphsUrl: string;
  spriteUrl: string;
}

function createSlotLayer(slot: OverlaySlot): LayerSpecification {
  return {id: getSlotLayerId(slot), type: 'background', layout: {visibility: 'none'}};
}

/** In drawing order. Of two labels that collide, the later one is shown. */
function createLayers(options: MapStyleOptions): LayerSpecification[] {
  const {language, units, visibility, isGuidance} = options;
  const flavor = MAP_FLAVORS[options.colorScheme];
  const hasStreets = visibility.streets || isGuidance;
  const hasTransit = visibility.transit && !isGuidance;
  const pois = createPoiLayers(flavor, {isGuidance, hasTransit});
  const roadNames = createRoadNameLayers(flavor, isGuidance);
  return [
    createGroundLayers(flavor),
    createBoundaryLayers(flavor),
    hasStreets ? createRoadLayers(flavor) : [],
    hasStreets && !isGuidance ? [createOnewayLayer(flavor)] : [],
    hasTransit ? createTransitLineLayers(flavor) : [],
    SLOTS_BELOW_LABELS.map(createSlotLayer),
    hasStreets ? [createHouseNumberLayer(flavor)] : [],
    visibility.pois ? [pois.minor] : [],
    hasStreets ? [roadNames.minor] : [],
    visibility.pois ? [pois.major, createPeakLayer(flavor, units)] : [],
    hasStreets ? [roadNames.major, ...createShieldLayers(flavor)] : [],
    createWaterLabelLayers(flavor, language),
    createPlaceLayers(flavor, language),
    hasTransit ? createTransitLabelLayers(flavor) : [],
    SLOTS_ABOVE_LABELS.map(createSlotLayer),
  ].flat();
}

export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  return {
    version: 8,
    glyphs: options.glyphsUrl,
    sprite: options.spriteUrl,
    sources: {[TILE_SOURCE_ID]: options.tileSource},
    layers: createLayers(options),
  };
}

/** The layers of `style` whose features open the Place sheet. */
export function getPressableLayerIds(style: StyleSpecification): string[] {
  return style.layers.map(({id}) => id).filter(id => PRESSABLE_LAYER_IDS.includes(id));
}
