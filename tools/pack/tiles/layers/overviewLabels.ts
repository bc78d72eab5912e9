// Labels of the country-wide view, which an extract of one country lacks. Model-labelled positions.
import {createPointFeature, type TileFeature} from '../tileFeature';

interface OverviewLabel {
  kind: string;
  name: string;
  englishName?: string;
  lat: number;
  lon: number;
  minZoom: number;
}

export const COUNTRY_LABELS: readonly OverviewLabel[] = [
  {kind: 'country', name: 'Argentina', lat: -37.4, lon: -65.2, minZoom: 0},
  {kind: 'country', name: 'Brasil', englishName: 'Brazil', lat: -18, lon: -51.5, minZoom: 1},
  {kind: 'country', name: 'Chile', lat: -25, lon: -69.8, minZoom: 2},
  {kind: 'country', name: 'Bolivia', lat: -17.6, lon: -64.4, minZoom: 2},
  {kind: 'country', name: 'Perú', englishName: 'Peru', lat: -10.5, lon: -75, minZoom: 2},
  {kind: 'country', name: 'Paraguay', lat: -22.3, lon: -59.2, minZoom: 3},
  {kind: 'country', name: 'Uruguay', lat: -32.8, lon: -55.9, minZoom: 3},
];

export const SEA_LABELS: readonly OverviewLabel[] = [
  {
    kind: 'ocean',
    name: 'Océano Atlántico',
    englishName: 'Atlantic Ocean',
    lat: -41,
    lon: -49,
    minZoom: 1,
  },
  {
    kind: 'ocean',
    name: 'Océano Pacífico',
    englishName: 'Pacific Ocean',
    lat: -36,
    lon: -81,
    minZoom: 1,
  },
  {
    kind: 'sea',
    name: 'Mar Argentino',
    englishName: 'Argentine Sea',
    lat: -44.6,
    lon: -60,
    minZoom: 3,
  },
  {kind: 'bay', name: 'Golfo San Jorge', lat: -46, lon: -66.3, minZoom: 5},
  {kind: 'bay', name: 'Golfo San Matías', lat: -41.6, lon: -64.2, minZoom: 5},
  {kind: 'bay', name: 'Bahía Grande', lat: -50.9, lon: -68.2, minZoom: 6},
  {kind: 'bay', name: 'Bahía de Samborombón', lat: -36, lon: -57, minZoom: 7},
  {kind: 'bay', name: 'Golfo Nuevo', lat: -42.72, lon: -64.6, minZoom: 7},
  {kind: 'bay', name: 'Río de la Plata', lat: -35, lon: -56.9, minZoom: 6},
];

export const ISLAND_LABELS: readonly OverviewLabel[] = [
  {kind: 'island', name: 'Islas Malvinas', lat: -51.75, lon: -59.4, minZoom: 3},
  {kind: 'island', name: 'Islas Georgias del Sur', lat: -54.35, lon: -36.7, minZoom: 3},
];

const OVERVIEW_NAMES = new Set([...SEA_LABELS, ...ISLAND_LABELS].map(({name}) => name));

/** Tells whether a sea or island of this name is already labelled. */
export function hasOverviewLabel(name: string): boolean {
  return OVERVIEW_NAMES.has(name);
}

export function createOverviewFeatures(
  layer: 'earth' | 'water' | 'places',
  labels: readonly OverviewLabel[],
): TileFeature[] {
  return labels.map(({kind, name, englishName, minZoom, ...position}) => {
    const properties = {kind, name, 'name:en': englishName, min_zoom: minZoom};
    return createPointFeature({layer, minZoom, properties}, position);
  });
}
