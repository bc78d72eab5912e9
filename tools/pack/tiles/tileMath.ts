import {EARTH_RADIUS_M, RADIANS_PER_DEGREE} from '@utils/geo';
import {fromMercatorY, toMercatorY} from '@utils/mercator';
import {clampNumber} from '@utils/number';

import type {BoundingBox} from '../boundingBox';

export const MAX_ZOOM = 14;
/** The side of a tile, in the integer units of its coordinates. */
export const TILE_EXTENT = 4096;
/** In the same units, how far geometry extends beyond its tile, so that wide lines join. */
export const TILE_BUFFER = 64;

const TILE_SIZE_PX = 512;
/** Zoom thresholds use the scale at the middle of the country. */
const REFERENCE_LATITUDE_DEG = -35;
const METERS_PER_PIXEL_AT_ZOOM_0 =
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(REFERENCE_LATITUDE_DEG * RADIANS_PER_DEGREE)) /
  TILE_SIZE_PX;

/** A Web Mercator tile. `y` counts from the north. */
export interface TileId {
  zoom: number;
  x: number;
  y: number;
}

/** Inclusive. */
export interface TileRange {
  zoom: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Keys are unique, and ascend by zoom, then `x`, then `y`. */
export function getTileKey({zoom, x, y}: TileId): number {
  return (((1 << zoom) | x) << zoom) | y;
}

export function getParentTile({zoom, x, y}: TileId): TileId {
  return {zoom: zoom - 1, x: x >> 1, y: y >> 1};
}

export function getChildTiles({zoom, x, y}: TileId): TileId[] {
  return listTiles({zoom: zoom + 1, minX: 2 * x, minY: 2 * y, maxX: 2 * x + 1, maxY: 2 * y + 1});
}

export function listTiles({zoom, minX, minY, maxX, maxY}: TileRange): TileId[] {
  const tiles = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) {
      tiles.push({zoom, x, y});
    }
  }
  return tiles;
}

export function countTiles({minX, minY, maxX, maxY}: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

function getTileIndex(worldFraction: number, zoom: number): number {
  return clampNumber(Math.floor(worldFraction * (1 << zoom)), 0, (1 << zoom) - 1);
}

function projectLatitude(lat: number): number {
  return 0.5 - toMercatorY(lat);
}

function unprojectLatitude(worldFraction: number): number {
  return fromMercatorY(0.5 - worldFraction);
}

export function getTileRange([west, south, east, north]: BoundingBox, zoom: number): TileRange {
  return {
    zoom,
    minX: getTileIndex(west / 360 + 0.5, zoom),
    minY: getTileIndex(projectLatitude(Math.min(north, 90)), zoom),
    maxX: getTileIndex(east / 360 + 0.5, zoom),
    maxY: getTileIndex(projectLatitude(Math.max(south, -90)), zoom),
  };
}

export function getTileBox({zoom, x, y}: TileId): BoundingBox {
  const tileCount = 1 << zoom;
  return [
    (x / tileCount - 0.5) * 360,
    unprojectLatitude((y + 1) / tileCount),
    ((x + 1) / tileCount - 0.5) * 360,
    unprojectLatitude(y / tileCount),
  ];
}

/** Returns the lowest integer zoom at which `lengthM` spans `lengthPx`. It is not clamped. */
export function getZoomForLength(lengthM: number, lengthPx: number): number {
  return Math.ceil(Math.log2((METERS_PER_PIXEL_AT_ZOOM_0 * lengthPx) / lengthM));
}

/** Returns the lowest integer zoom at which `areaM2` is as large as a square of `sidePx`. */
export function getZoomForArea(areaM2: number, sidePx: number): number {
  return getZoomForLength(Math.sqrt(Math.max(areaM2, 0)), sidePx);
}
