import {
  type BoundingBox,
  clipLine,
  clipPolygon,
  containsBox,
  intersectsBox,
  padBox,
} from '../boundingBox';
import {getGeometryBox, type TileGeometry} from './tileFeature';
import {
  countTiles,
  getChildTiles,
  getTileBox,
  getTileKey,
  getTileRange,
  listTiles,
  type TileId,
} from './tileMath';
import type {BucketGrid} from './zoomBands';

/** As a fraction of the bucket's width. It exceeds a tile's buffer, so no tile shows a cut. */
const BUCKET_PADDING_RATIO = 1 / 50;
/** A geometry that touches no more buckets than this is copied to each of them unclipped. */
const MAX_COPY_COUNT = 4;

interface GeometryPart {
  tile: TileId;
  geometry: TileGeometry;
}

function getPaddingDeg({bucketZoom}: BucketGrid): number {
  return (360 / (1 << bucketZoom)) * BUCKET_PADDING_RATIO;
}

function clipGeometry(geometry: TileGeometry, box: BoundingBox): TileGeometry[] {
  const geometryBox = getGeometryBox(geometry);
  if (!intersectsBox(box, geometryBox)) {
    return [];
  }
  if (geometry.type === 'Point' || containsBox(box, geometryBox)) {
    return [geometry];
  }
  return geometry.type === 'Polygon'
    ? clipPolygon(geometry.coordinates, box).map(coordinates => ({type: 'Polygon', coordinates}))
    : clipLine(geometry.coordinates, box).map(coordinates => ({type: 'LineString', coordinates}));
}

/** Clips down the quadtree, so that a coastline is not traversed once for every bucket. */
function clipToBuckets({tile, geometry}: GeometryPart, grid: BucketGrid): GeometryPart[] {
  if (tile.zoom === grid.bucketZoom) {
    return [{tile, geometry}];
  }
  return getChildTiles(tile)
    .filter(child => grid.coveredTileKeys.has(getTileKey(child)))
    .flatMap(child =>
      clipGeometry(geometry, padBox(getTileBox(child), getPaddingDeg(grid))).flatMap(part =>
        clipToBuckets({tile: child, geometry: part}, grid),
      ),
    );
}

/** Returns the part of `geometry` that each bucket of `grid` needs. */
export function splitGeometry(geometry: TileGeometry, grid: BucketGrid): GeometryPart[] {
  const paddedBox = padBox(getGeometryBox(geometry), getPaddingDeg(grid));
  const range = getTileRange(paddedBox, grid.bucketZoom);
  if (countTiles(range) > MAX_COPY_COUNT) {
    return clipToBuckets({tile: {zoom: 0, x: 0, y: 0}, geometry}, grid);
  }
  return listTiles(range)
    .filter(tile => grid.coveredTileKeys.has(getTileKey(tile)))
    .map(tile => ({tile, geometry}));
}
