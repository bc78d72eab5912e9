import type {OsmReader} from '../../osm/OsmReader';
import type {TransitMapData} from '../../transit/transitMapData';
import {createLineFeature, createPointFeature, type TileFeature} from '../tileFeature';

const LINE_MIN_ZOOM = 8;
const STATION_MIN_ZOOM = 10;
const DRAW_ORDER_BY_MODE = {rail: 0, subway: 1};
const STATION_DRAW_ORDER = 2;

export function* extractTransit(
  reader: OsmReader,
  {lines, stations}: TransitMapData,
): Generator<TileFeature> {
  for (const {mode, ref, name, color, wayIds} of lines) {
    const properties = {kind: mode, ref, name, color};
    const drawOrder = DRAW_ORDER_BY_MODE[mode];
    const ways = [...new Set(wayIds)].flatMap(wayId => reader.getWay(wayId) ?? []);
    for (const {nodeIndexes} of ways) {
      yield createLineFeature(
        {layer: 'transit', minZoom: LINE_MIN_ZOOM, drawOrder, properties},
        reader.getCoordinates(nodeIndexes),
      );
    }
  }
  for (const station of stations) {
    const {mode, name, color, lineRefs} = station;
    const properties = {kind: mode, ref: lineRefs.join(';'), name, color};
    yield createPointFeature(
      {layer: 'transit', minZoom: STATION_MIN_ZOOM, drawOrder: STATION_DRAW_ORDER, properties},
      station,
    );
  }
}
