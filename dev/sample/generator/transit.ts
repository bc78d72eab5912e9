import {groupBy} from '@utils/collections';

import type {
  NodeElement,
  OsmMember,
  OsmTags,
  RelationElement,
  WayElement,
} from '../../../tools/pack/osm/types';
import type {OsmExtract} from './OsmExtract';
import {toMember} from './OsmExtract';
import {parsePosition} from './position';
import {readTable} from './table';

type Line = Record<'ref' | 'name' | 'route' | 'network' | 'colour', string>;
type StationRow = Record<'line' | 'name' | 'position' | 'interchange' | 'towards', string>;

interface Stop extends StationRow {
  node: NodeElement;
  stopArea: RelationElement;
}

const TAGS_BY_ROUTE: Record<string, Record<'track' | 'station' | 'route', OsmTags>> = {
  subway: {
    track: {railway: 'subway', tunnel: 'yes', layer: '-2'},
    station: {station: 'subway', subway: 'yes'},
    route: {},
  },
  train: {
    track: {railway: 'rail', usage: 'main'},
    station: {train: 'yes'},
    route: {service: 'commuter'},
  },
};

/** Adds the Subte and the commuter lines in the Public Transport version 2 schema. */
export function addTransit(extract: OsmExtract): void {
  const rowsByLine = groupBy(readTable<keyof StationRow>('stations'), row => row.line);
  const connectedStops = readTable<keyof Line>('transitLines')
    .flatMap(line => addLine(extract, line, rowsByLine.get(line.ref) ?? []))
    .filter(stop => stop.interchange);
  for (const [name, stops] of groupBy(connectedStops, stop => stop.interchange)) {
    const members = stops.map(stop => toMember(stop.stopArea));
    extract.addRelation(members, {
      type: 'public_transport',
      public_transport: 'stop_area_group',
      name,
    });
  }
}

function addLine(extract: OsmExtract, line: Line, rows: StationRow[]): Stop[] {
  const nodes = rows.map(({name, position}) => {
    const tags = {public_transport: 'stop_position', railway: 'stop', [line.route]: 'yes', name};
    return extract.addNode(parsePosition(position), name ? tags : undefined);
  });
  const track = extract.addWay(nodes, {...TAGS_BY_ROUTE[line.route].track, name: line.name});
  const stops = rows.flatMap((row, index) => {
    const node = nodes[index];
    return row.name ? {...row, node, stopArea: addStopArea(extract, line, row.name, node)} : [];
  });
  const members = [stops, stops.toReversed()].map(ordered =>
    toMember(addRoute(extract, line, ordered, track)),
  );
  const {route, ...tags} = line;
  extract.addRelation(members, {...tags, type: 'route_master', route_master: route});
  return stops;
}

function addStopArea(
  extract: OsmExtract,
  {route, network}: Line,
  name: string,
  stopNode: NodeElement,
): RelationElement {
  const station = extract.addNode(stopNode, {
    ...TAGS_BY_ROUTE[route].station,
    railway: 'station',
    public_transport: 'station',
    name,
    network,
  });
  return extract.addRelation([toMember(station), toMember(stopNode, 'stop')], {
    type: 'public_transport',
    public_transport: 'stop_area',
    name,
  });
}

function addRoute(
  extract: OsmExtract,
  line: Line,
  stops: Stop[],
  track: WayElement,
): RelationElement {
  const terminus = stops[stops.length - 1].name;
  const members: OsmMember[] = stops
    .filter(({towards}) => !towards || towards === terminus)
    .map(stop => toMember(stop.node, 'stop'));
  return extract.addRelation([...members, toMember(track)], {
    ...line,
    ...TAGS_BY_ROUTE[line.route].route,
    type: 'route',
    name: `${line.name}: ${stops[0].name} → ${terminus}`,
    from: stops[0].name,
    to: terminus,
    'public_transport:version': '2',
  });
}
