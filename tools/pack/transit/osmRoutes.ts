import type {TransitMode} from '@types';
import {getDistanceM} from '@utils/geo';

import type {OsmReader} from '../osm/OsmReader';
import type {OsmRelation, OsmTags} from '../osm/types';
import {orderLegacyStops} from './stopOrder';
import {type Stop, StopReader} from './StopReader';

/** A route relation with a regular urban or suburban passenger service. */
export interface OsmRoute {
  /** Its own tags, over those of its route master. */
  tags: OsmTags;
  master?: OsmRelation;
  mode: TransitMode;
  stops: Stop[];
  trackWayIds: number[];
}

const ROUTE_VALUES = new Set<string | undefined>(['subway', 'tram', 'light_rail', 'train']);
const LOCAL_SERVICE = /commuter|urban/;
const EXCLUDED_SERVICE = /long_distance|national|night|high_speed|touris|freight/;
const EXCLUDED_NAME = /hist[oó]ric|tur[ií]stic/i;
const INACTIVE_STATES = ['disused', 'abandoned', 'construction', 'proposed'];
/** Between any two stops. It separates regional trains around a city from intercity ones. */
const MAX_REGIONAL_SPAN_M = 120_000;

function hasRegularService(tags: OsmTags): boolean {
  return (
    ROUTE_VALUES.has(tags.route) &&
    !EXCLUDED_SERVICE.test(`${tags.service} ${tags.passenger} ${tags.usage}`) &&
    !EXCLUDED_NAME.test(tags.name ?? '') &&
    !tags.tourism &&
    !INACTIVE_STATES.some(state => tags.state === state || tags[state] === 'yes')
  );
}

function isLocalRoute({tags, stops}: OsmRoute): boolean {
  const isShort = stops.every(stop =>
    stops.every(other => getDistanceM(stop, other) <= MAX_REGIONAL_SPAN_M),
  );
  return LOCAL_SERVICE.test(tags.service ?? '') || isShort;
}

function readMastersByRouteId(reader: OsmReader): Map<number, OsmRelation> {
  return new Map(
    [...reader.iterateRelations(['route_master'])].flatMap(master =>
      master.members.filter(({type}) => type === 'relation').map(({ref}) => [ref, master] as const),
    ),
  );
}

function readOrderedStops(stopReader: StopReader, relation: OsmRelation): Stop[] {
  const stops = stopReader.readStops(relation);
  return relation.tags['public_transport:version'] === '2' ? stops : orderLegacyStops(stops);
}

export function readOsmRoutes(reader: OsmReader): OsmRoute[] {
  const stopReader = new StopReader(reader);
  const mastersByRouteId = readMastersByRouteId(reader);
  const relations = [...reader.iterateRelations(['route'])]
    .map(relation => ({
      ...relation,
      tags: {...mastersByRouteId.get(relation.id)?.tags, ...relation.tags},
    }))
    .filter(({tags}) => hasRegularService(tags));
  // A tram of the subway's network, such as the Premetro, belongs on the subway's diagram.
  const subwayNetworks = relations.flatMap(
    ({tags}) => (tags.route === 'subway' && tags.network) || [],
  );
  const isSubway = ({route, network = ''}: OsmTags) =>
    route === 'subway' || (route !== 'train' && subwayNetworks.includes(network));

  return relations
    .map(
      (relation): OsmRoute => ({
        tags: relation.tags,
        master: mastersByRouteId.get(relation.id),
        mode: isSubway(relation.tags) ? 'subway' : 'rail',
        stops: readOrderedStops(stopReader, relation),
        trackWayIds: relation.members
          .filter(({type, role}) => type === 'way' && !/stop|station|platform/.test(role))
          .map(({ref}) => ref),
      }),
    )
    .filter(({stops}) => stops.length >= 2)
    .filter(isLocalRoute);
}
