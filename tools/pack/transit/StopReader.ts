import type {LatLon} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';

import {getDisplayName} from '../classification/places';
import type {OsmReader} from '../osm/OsmReader';
import type {OsmMember, OsmNode, OsmRelation, OsmTags, OsmWay} from '../osm/types';
import {getCenterPosition} from './positions';

/** A member of a route relation at which passengers board. */
export interface Stop extends LatLon {
  /** Identifies the OSM element. */
  elementKey: string;
  name: string;
  stopAreaId?: number;
  stopAreaGroupId?: number;
}

const STATION_VALUES = new Set<string | undefined>(['station', 'halt', 'tram_stop']);
const MAX_STATION_DISTANCE_M = 300;
/** A platform this close to a stop position of its route is part of that stop. */
const MAX_PLATFORM_DISTANCE_M = 250;

const NAME_QUALIFIERS = [
  /\s*\(.*\)/,
  /^Estaci[oó]n\s+(?=\p{Lu}|\d)/u,
  /(^|[\s,–-]+)(And[eé]n|Plataforma|V[ií]a) \d.*$/i,
];
/** The suffix of a stop position that is named by direction: "Tortuguitas a Retiro". */
const DIRECTION_SUFFIX = /[\s,–-]+(a|[Hh]acia|[Ss]entido) \p{Lu}.*$/u;

function getElementKey({type, ref}: OsmMember): string {
  return `${type}/${ref}`;
}

function isStation(tags: OsmTags): boolean {
  return STATION_VALUES.has(tags.railway);
}

function isStopPosition(tags: OsmTags): boolean {
  return tags.railway === 'stop' || tags.public_transport === 'stop_position';
}

/** Returns the name without line, platform and direction, or "" when nothing else is left. */
function getStopName(tags: OsmTags): string {
  const patterns = isStation(tags) ? NAME_QUALIFIERS : [...NAME_QUALIFIERS, DIRECTION_SUFFIX];
  const fullName = getDisplayName(tags) ?? '';
  return patterns.reduce((name, pattern) => name.replace(pattern, ''), fullName).trim();
}

/** Reads the stops of route relations, in both versions of the Public Transport schema. */
export class StopReader {
  private readonly reader: OsmReader;
  private readonly namedStations: (LatLon & {name: string})[];
  private readonly stopAreasByElementKey = new Map<string, OsmRelation>();
  private readonly groupIdsByStopAreaId = new Map<number, number>();

  constructor(reader: OsmReader) {
    this.reader = reader;
    this.namedStations = [...reader.iterateNodes(['railway']), ...reader.iterateWays(['railway'])]
      .filter(({tags}) => isStation(tags) && getStopName(tags))
      .map(element => ({...this.getPosition(element), name: getStopName(element.tags)}));
    for (const relation of reader.iterateRelations(['public_transport'])) {
      const kind = relation.tags.public_transport;
      for (const member of relation.members) {
        if (kind === 'stop_area') {
          this.stopAreasByElementKey.set(getElementKey(member), relation);
        } else if (kind === 'stop_area_group' && member.type === 'relation') {
          this.groupIdsByStopAreaId.set(member.ref, relation.id);
        }
      }
    }
  }

  /** Skips missing and nameless members. A platform counts where its stop position is absent. */
  readStops(route: OsmRelation): Stop[] {
    const candidates = route.members.flatMap(member => {
      const stop = this.readStop(member);
      return stop ? {stop, isPlatform: member.role.includes('platform')} : [];
    });
    const hasStopPosition = (platform: Stop) =>
      candidates.some(
        ({stop, isPlatform}) =>
          !isPlatform && getDistanceM(stop, platform) < MAX_PLATFORM_DISTANCE_M,
      );
    return candidates
      .filter(({stop, isPlatform}) => !isPlatform || !hasStopPosition(stop))
      .map(({stop}) => stop);
  }

  private readStop(member: OsmMember): Stop | undefined {
    const element = this.getElement(member);
    if (!element) {
      return undefined;
    }
    const {tags} = element;
    if (!/stop|station|platform/.test(member.role) && !isStation(tags) && !isStopPosition(tags)) {
      return undefined;
    }
    const elementKey = getElementKey(member);
    const position = this.getPosition(element);
    const stopArea = this.stopAreasByElementKey.get(elementKey);
    const name =
      getStopName(tags) || getStopName(stopArea?.tags ?? {}) || this.findStationName(position);
    const stopAreaGroupId = stopArea && this.groupIdsByStopAreaId.get(stopArea.id);
    return name
      ? {...position, elementKey, name, stopAreaId: stopArea?.id, stopAreaGroupId}
      : undefined;
  }

  private findStationName(position: LatLon): string | undefined {
    const getCost = (station: LatLon) => getDistanceM(station, position);
    return findMinimum(this.namedStations, getCost, MAX_STATION_DISTANCE_M)?.name;
  }

  private getElement({type, ref}: OsmMember): OsmNode | OsmWay | undefined {
    if (type === 'relation') {
      return undefined;
    }
    return type === 'node' ? this.reader.getNode(ref) : this.reader.getWay(ref);
  }

  private getPosition(element: OsmNode | OsmWay): LatLon {
    return getCenterPosition(
      element.type === 'node' ? [element] : this.reader.getPositions(element.nodeIndexes),
    );
  }
}
