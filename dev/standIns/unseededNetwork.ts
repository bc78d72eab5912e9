import {LABEL_ROW_HEIGHT} from '@infra/transit/schematicMetrics';
import type {SchematicNode, Station, TransitNetwork, TransitRoute} from '@types';

const LINE_ID = 'rc';
const STOP_SPACING = 48;
const LABEL_WIDTH = 120;

/** A model-written approximation. */
const STOPS: [name: string, lat: number, lon: number][] = [
  ['Rosario Norte', -32.931, -60.658],
  ['Antártida Argentina', -32.924, -60.742],
  ['Funes', -32.917, -60.81],
  ['Roldán', -32.898, -60.907],
  ['San Jerónimo Sud', -32.878, -61.024],
  ['Carcarañá', -32.858, -61.153],
  ['Correa', -32.849, -61.253],
  ['Cañada de Gómez', -32.821, -61.395],
];
const LINE_LENGTH = (STOPS.length - 1) * STOP_SPACING;

const stations = STOPS.map(
  ([name, lat, lon], seq): Station => ({
    id: `${LINE_ID}-${seq}`,
    name,
    lineIds: [LINE_ID],
    lat,
    lon,
    seq,
  }),
);

function createRoute(stops: Station[]): TransitRoute {
  return {headsign: stops[stops.length - 1].name, stationIds: stops.map(({id}) => id)};
}

function createNode({id, name, seq}: Station): SchematicNode {
  const y = seq * STOP_SPACING;
  const labelBox = {
    x: 18,
    y: y - LABEL_ROW_HEIGHT / 2,
    width: LABEL_WIDTH,
    height: LABEL_ROW_HEIGHT,
  };
  return {
    x: 0,
    y,
    kind: y === 0 || y === LINE_LENGTH ? 'terminus' : 'stop',
    stationIds: [id],
    label: {...labelBox, rows: [name], anchor: 'start'},
  };
}

export const UNSEEDED_NETWORK: TransitNetwork = {
  id: 'rosario',
  name: 'Rosario',
  lines: [
    {
      id: LINE_ID,
      cityId: 'rosario',
      ref: 'RC',
      altRefs: [],
      name: 'Tren de Cercanías',
      color: '#1C6FD1',
      mode: 'rail',
      routes: [createRoute(stations), createRoute(stations.toReversed())],
    },
  ],
  stations,
  interchanges: [],
  tracks: [],
  schematics: [
    {
      mode: 'rail',
      bounds: {x: -12, y: -12, width: LABEL_WIDTH + 30, height: LINE_LENGTH + 24},
      focus: {x: 0, y: 0},
      paths: [{lineId: LINE_ID, points: [0, LINE_LENGTH].map(y => ({x: 0, y}))}],
      nodes: stations.map(createNode),
      badges: [],
    },
  ],
};
