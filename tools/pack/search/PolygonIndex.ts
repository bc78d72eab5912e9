import Flatbush from 'flatbush';

import type {LatLon} from '@types';
import {getBounds} from '@utils/geo';

import type {Polygon} from '../osm/types';

const EDGES_PER_BAND = 8;

/** Buckets the edges by latitude, because a province has too many to test each for every point. */
function indexEdges(polygons: readonly Polygon[]) {
  const rings = polygons.flat().map(ring => ring.map(([lon, lat]) => ({lat, lon})));
  const vertices = rings.flat();
  const bounds = getBounds(vertices);
  const bandCount = Math.ceil(vertices.length / EDGES_PER_BAND);
  const bandHeightDeg = (bounds.north - bounds.south) / bandCount || 1;
  const getBandIndex = (lat: number) => Math.floor((lat - bounds.south) / bandHeightDeg);

  const bands = Array.from({length: bandCount + 1}, (): [LatLon, LatLon][] => []);
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [start, end] = [ring[index - 1], ring[index]];
      const edge: [LatLon, LatLon] = start.lat < end.lat ? [start, end] : [end, start];
      for (let band = getBandIndex(edge[0].lat); band <= getBandIndex(edge[1].lat); band++) {
        bands[band].push(edge);
      }
    }
  }

  function containsPosition({lat, lon}: LatLon): boolean {
    let isInside = false;
    for (const [south, north] of bands[getBandIndex(lat)]) {
      if (south.lat <= lat && lat < north.lat) {
        const fraction = (lat - south.lat) / (north.lat - south.lat);
        isInside = isInside !== lon < south.lon + fraction * (north.lon - south.lon);
      }
    }
    return isInside;
  }

  return {bounds, containsPosition};
}

/** Finds the items whose polygons contain a position. */
export class PolygonIndex<Item extends {polygons?: Polygon[]}> {
  private readonly shapes;
  private readonly boundsIndex?: Flatbush;

  constructor(items: readonly Item[]) {
    this.shapes = items.flatMap(item =>
      item.polygons ? {item, ...indexEdges(item.polygons)} : [],
    );
    if (this.shapes.length > 0) {
      this.boundsIndex = new Flatbush(this.shapes.length);
      for (const {bounds} of this.shapes) {
        this.boundsIndex.add(bounds.west, bounds.south, bounds.east, bounds.north);
      }
      this.boundsIndex.finish();
    }
  }

  findContainingItems(position: LatLon): Item[] {
    const {lat, lon} = position;
    const isMatch = (index: number) => this.shapes[index].containsPosition(position);
    const indexes = this.boundsIndex?.search(lon, lat, lon, lat, isMatch) ?? [];
    return indexes.map(index => this.shapes[index].item);
  }
}
