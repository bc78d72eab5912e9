export const TILE_SOURCE_ID = 'base';

type TileLayerName =
  | 'boundaries'
  | 'buildings'
  | 'earth'
  | 'landuse'
  | 'places'
  | 'pois'
  | 'roads'
  | 'transit'
  | 'water';

/** The source properties of a style layer that draws `name`. */
export function selectTileLayer(name: TileLayerName) {
  return {source: TILE_SOURCE_ID, 'source-layer': name};
}
