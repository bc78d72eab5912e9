import {convertSpeedToPace} from '@domain/Routing/profile';
import {LIST_SEPARATOR, type Road, RoadFlag, RoadRank} from '@infra/routing/road';

import {getDisplayName} from '../classification/places';
import {
  getOnewayDirection,
  getRouteRefs,
  isRoundabout,
  type RoadClass,
} from '../classification/roads';
import type {Direction} from './access';
import type {IndexTable} from './IndexTable';
import {countCarDirections, needsFourWheelDrive, type RoadWay} from './roadWays';
import {getCarSpeedKmh, getFerrySpeedKmh, parseLimitKmh} from './speeds';

const MAX_DESTINATION_COUNT = 2;

const RANK_BY_CLASS: Partial<Record<RoadClass, RoadRank>> = {
  motorway: RoadRank.Motorway,
  trunk: RoadRank.Trunk,
  primary: RoadRank.Primary,
  secondary: RoadRank.Secondary,
  tertiary: RoadRank.Tertiary,
  unclassified: RoadRank.Street,
  residential: RoadRank.Street,
};

/** A way as travelled in one direction through one kind of area. */
interface Traversal {
  way: RoadWay;
  direction: Direction;
  isUrban: boolean;
  /** Of the whole way. Only a ferry needs it. */
  getLengthM(): number;
}

function getRank({roadClass}: RoadWay): RoadRank {
  return RANK_BY_CLASS[roadClass] ?? RoadRank.Minor;
}

function getSurfaceFlag({way, isUrban}: Traversal): number {
  const {surface, roadClass, carAccess} = way;
  if (surface === 'unpaved' || (surface === 'unknown' && roadClass === 'track')) {
    return RoadFlag.Unpaved;
  }
  if (surface === 'paved' || roadClass === 'motorway') {
    return RoadFlag.Paved;
  }
  const isRuralRoad = !isUrban && roadClass !== 'ferry' && countCarDirections(carAccess) > 0;
  return isRuralRoad && getRank(way) > RoadRank.Trunk ? RoadFlag.UnmappedSurface : 0;
}

function getFlags(traversal: Traversal): number {
  const {way, direction} = traversal;
  const {tags, walkAccess} = way;
  const carAccess = way.carAccess[direction];
  const isTwoWay = countCarDirections(way.carAccess) === 2;
  const isFerry = way.roadClass === 'ferry';
  return (
    (carAccess === 'forbidden' ? 0 : RoadFlag.Car) |
    (walkAccess === 'forbidden' ? 0 : RoadFlag.Walk) |
    (carAccess === 'restricted' ? RoadFlag.CarRestricted : 0) |
    (walkAccess === 'restricted' ? RoadFlag.WalkRestricted : 0) |
    ((tags['toll:motorcar'] ?? tags.toll) === 'yes' && !isFerry ? RoadFlag.Toll : 0) |
    (isFerry ? RoadFlag.Ferry : 0) |
    (way.isLink ? RoadFlag.Link : 0) |
    (isRoundabout(tags) ? RoadFlag.Roundabout : 0) |
    (isTwoWay && getRank(way) <= RoadRank.Tertiary ? RoadFlag.TwoWayAvenue : 0) |
    getSurfaceFlag(traversal)
  );
}

/** Reads a tag about signs or lanes, whose plain key describes only a one-way road. */
function getDirectedTag({way: {tags}, direction}: Traversal, key: string): string | undefined {
  const isOnlyDirection = getOnewayDirection(tags) === (direction === 'forward' ? 1 : -1);
  return tags[`${key}:${direction}`] ?? (isOnlyDirection ? tags[key] : undefined);
}

/** A national, provincial or Chilean route. Other roads are known by name, not by their code. */
function isRouteNumber(ref: string): boolean {
  return /^R[NP]|\bCH\b/.test(ref);
}

function getDestination(traversal: Traversal): string {
  const names =
    getDirectedTag(traversal, 'destination:street') ?? getDirectedTag(traversal, 'destination');
  const destinations =
    names?.split(/\s*;\s*/) ??
    getRouteRefs({ref: getDirectedTag(traversal, 'destination:ref')}).filter(isRouteNumber);
  return destinations.slice(0, MAX_DESTINATION_COUNT).join(LIST_SEPARATOR);
}

/** Drops a name that only spells out the route number, such as "Ruta Nacional 3". */
function getStreetName({tags}: RoadWay): string | undefined {
  const name = getDisplayName(tags);
  return tags.ref &&
    /^(ruta( nacional| provincial)?|r[np]) ?(n[°º] ?)?[a-z]?-?\d+$/i.test(name ?? '')
    ? undefined
    : name;
}

function getSignedRefs(way: RoadWay): string[] {
  const refs = getRouteRefs(way.tags);
  return getStreetName(way) ? refs.filter(isRouteNumber) : refs;
}

/** `texts` must hold the empty text at index 0. */
export function describeRoad(traversal: Traversal, texts: IndexTable<string>): Road {
  const {way, direction, isUrban} = traversal;
  const {tags, roadClass} = way;
  const flags = getFlags(traversal);
  const limitKmh = parseLimitKmh(tags[`maxspeed:${direction}`] ?? tags.maxspeed);
  const isOneway = getOnewayDirection(tags) !== 0;
  const isRough =
    needsFourWheelDrive(tags) || /^grade[45]$/.test(tags.tracktype ?? '') || tags.ford === 'yes';
  const speedKmh =
    roadClass === 'ferry'
      ? getFerrySpeedKmh(traversal.getLengthM(), tags.duration)
      : getCarSpeedKmh({roadClass, flags, limitKmh, isUrban, isOneway, isRough});
  return {
    flags,
    rank: getRank(way),
    pace: convertSpeedToPace(speedKmh),
    limitKmh,
    nameId: texts.addValue(getStreetName(way) ?? ''),
    refId: texts.addValue(getSignedRefs(way).join(LIST_SEPARATOR)),
    destinationId: texts.addValue(getDestination(traversal)),
    lanesId: texts.addValue(getDirectedTag(traversal, 'turn:lanes') ?? ''),
  };
}
